import { StyleSheet } from 'react-native';

import { LinkFailureBanner } from './LinkFailureBanner';
import { ReplaceTagSheet } from './ReplaceTagConfirmation';
import { useNetLocation } from '../../../components/nets/useNetLocation';
import { ScanTarget } from '../../../components/tags/ScanTarget';
import { useTagSession } from '../../../components/tags/useTagSession';
import { Card, ThemedText } from '../../../components/ui';
import type { Net } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';
import type { TagLinker } from '../useTagLinker';

interface TagLinkPanelProps {
  net: Net;
  linker: TagLinker;
  isContinuous?: boolean;
  isPaused?: boolean;
}

/** Shows `net`, and links the next tag that is read to it. */
export function TagLinkPanel({ net, linker, isContinuous, isPaused = false }: TagLinkPanelProps) {
  const { locationText } = useNetLocation(net);
  const session = useTagSession({
    prompt: `Hold the phone to the tag for ${net.code}.`,
    isContinuous,
    isPaused: isPaused || linker.replacement !== undefined,
    onTag: (tagUid) => linker.requestLink({ net, tagUid }),
  });

  return (
    <>
      <LinkFailureBanner linker={linker} />
      <Card accessible aria-live="polite" style={styles.card}>
        <ThemedText font="smallBold" color="accent" isCentered>
          Scan a tag for
        </ThemedText>
        {/* This font is already twice the size of body text. */}
        <ThemedText font="display" color="accentDark" isCentered maxFontSizeMultiplier={1}>
          {net.code}
        </ThemedText>
        <ThemedText font="small" color="textSecondary" isCentered numberOfLines={4}>
          {net.name ? `${net.name} · ${locationText}` : locationText}
        </ThemedText>
      </Card>
      <ScanTarget session={session} />
      {linker.replacement && <ReplaceTagSheet net={linker.replacement.net} linker={linker} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    borderColor: theme.color.accentBorder,
    backgroundColor: theme.tone.success.background,
  },
});
