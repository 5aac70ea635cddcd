import { Banner, Card, OptionInput, ThemedText, type Option } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { UnknownStatus } from '../../../domain/import/listUnknownStatuses';
import type { StatusAnswers } from '../../../domain/import/types';
import { quoteCell } from '../describeRegisterError';
import { STATUS_OPTIONS } from '../options';

interface StatusWordsCardProps {
  unknownStatuses: UnknownStatus[];
  answers: StatusAnswers | undefined;
  onChange: (answers: StatusAnswers) => void;
}

/** A column with more distinct words than this holds remarks, not statuses. */
const MAX_WORD_COUNT = 40;

const OMIT_OPTION: Option<'omit'> = {
  value: 'omit',
  label: 'Leave these rows out',
  icon: 'remove-circle-outline',
};

export function StatusWordsCard({ unknownStatuses, answers, onChange }: StatusWordsCardProps) {
  if (unknownStatuses.length > MAX_WORD_COUNT) {
    return (
      <Banner
        tone="warning"
        title={`The status column has ${formatCount(unknownStatuses.length, 'unknown word')}`}
        message="Go back, and choose another column or “Do not import”."
      />
    );
  }
  return (
    <Card title="Status words">
      <ThemedText color="textSecondary">Choose what each of your words means.</ThemedText>
      {unknownStatuses.map(({ keyword, word, rowCount }) => {
        const answer = answers?.get(keyword);
        return (
          <OptionInput
            key={keyword}
            label={`${quoteCell(word)} in ${formatCount(rowCount, 'row')}`}
            options={[...STATUS_OPTIONS, OMIT_OPTION]}
            value={answer === null ? 'omit' : answer}
            onChange={(value) =>
              onChange(new Map(answers).set(keyword, value === 'omit' ? null : value))
            }
          />
        );
      })}
    </Card>
  );
}
