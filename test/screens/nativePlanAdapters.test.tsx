import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ModalHost } from '@wayfinch/mobile/src/components/ModalHost';
import type { DateTimePickerProps } from '@wayfinch/mobile/src/adapters/dateTimePicker';
import { createI18n } from '@wayfinch/mobile/src/config/i18n';
import { NativeDateTimePicker } from '@wayfinch/mobile/src/native/NativeDateTimePicker';
import { nativeExternalApps } from '@wayfinch/mobile/src/native/nativeExternalApps';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Linking, Platform, Share } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(() => Promise.resolve(true)) },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const SELECTED_DATE = new Date(2027, 11, 5, 23, 45);
const MODE_CASES = [
  { mode: 'date', initialValue: '2027-12-03', expectedValue: '2027-12-05' },
  { mode: 'time', initialValue: '09:30', expectedValue: '23:45' },
] as const;

const i18n = createI18n('en');

function Providers({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <ModalHost>{children}</ModalHost>
    </I18nextProvider>
  );
}

function renderPicker(platform: 'ios' | 'android', fields: Partial<DateTimePickerProps> = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props: DateTimePickerProps = {
    mode: 'date',
    title: 'Start date',
    initialValue: '2027-12-03',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...fields,
  };
  render(<NativeDateTimePicker {...props} />, { wrapper: Providers });
  return props;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

describe('the Android picker', () => {
  it('opens on initialValue in local time', () => {
    renderPicker('android');

    expect(getDialogOptions()?.value).toEqual(new Date(2027, 11, 3, 12));
  });

  it.each(MODE_CASES)('confirms a $mode', ({ expectedValue, ...fields }) => {
    const { onConfirm } = renderPicker('android', fields);

    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it('cancels when its dialog is dismissed', () => {
    const { onCancel } = renderPicker('android');

    getDialogOptions()?.onDismiss?.();

    expect(onCancel).toHaveBeenCalled();
  });

  it('cancels when its dialog fails to open', () => {
    const { onCancel } = renderPicker('android');

    getDialogOptions()?.onError?.(new Error('E_NO_ACTIVITY'));

    expect(onCancel).toHaveBeenCalled();
  });

  it('does not reopen on a render', () => {
    const props = renderPicker('android');

    screen.rerender(<NativeDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses its dialog on unmount', () => {
    renderPicker('android');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('the iOS picker', () => {
  it('uses a 24-hour locale for a time', () => {
    renderPicker('ios', { mode: 'time', initialValue: '09:30' });

    expect(jest.mocked(DateTimePicker).mock.lastCall?.[0]).toMatchObject({ locale: 'en_GB' });
  });

  it.each(MODE_CASES)('confirms a $mode once, on Done', ({ expectedValue, ...fields }) => {
    const { onConfirm } = renderPicker('ios', fields);

    act(() =>
      jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE),
    );
    fireEvent.press(screen.getByLabelText('Done'));

    expect(jest.mocked(onConfirm).mock.calls).toEqual([[expectedValue]]);
  });
});

describe('external apps', () => {
  it.each([
    [
      'ios',
      'https://maps.apple.com/?daddr=38.700000%2C-9.100000&saddr=38.600000%2C-9.200000&dirflg=r',
    ],
    [
      'android',
      'https://www.google.com/maps/dir/?api=1&destination=38.700000%2C-9.100000&origin=38.600000%2C-9.200000&travelmode=transit',
    ],
  ] as const)('opens directions in the map app of %s', async (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await nativeExternalApps.openDirections({
      origin: { lat: 38.6, lng: -9.2 },
      destination: { lat: 38.7, lng: -9.1 },
      travelMode: 'transit',
    });

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('passes text to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    const content = { title: 'Lisbon', message: 'Day 1' };

    await nativeExternalApps.shareText(content);

    expect(share).toHaveBeenCalledWith(content, { subject: 'Lisbon', dialogTitle: 'Lisbon' });
  });
});
