import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';

// Each action waits for its control, which it finds by role and accessible name.

type Name = string | RegExp;

async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: Name) => pressControl('button', name);

/** A tab in the tab bar, or a segment. */
export const openTab = (name: Name) => pressControl('tab', name);

export const chooseOption = (name: Name) => pressControl('radio', name);

export const toggleSwitch = (name: Name) => pressControl('switch', name);

export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a screen that More lists. */
export async function openFromMore(title: string): Promise<void> {
  await openTab('More');
  await pressButton(new RegExp(`^${title}`));
}

/** `value` is a YYYY-MM-DD date or an HH:MM time. */
export async function pickDateOrTime(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await typeText(/^(YYYY-MM-DD|HH:MM)$/, value);
  await pressButton('Done');
}

export async function presentTag(phone: FakeServices, tagUid: string): Promise<void> {
  await waitFor(() => expect(phone.tagReader.isReading).toBe(true));
  act(() => phone.tagReader.presentTag(tagUid));
}
