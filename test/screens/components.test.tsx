import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@wayfinch/common';
import { ActionSheet } from '@wayfinch/mobile/src/components/ActionSheet';
import { Button } from '@wayfinch/mobile/src/components/Button';
import { ErrorBoundary } from '@wayfinch/mobile/src/components/ErrorBoundary';
import { ModalHost } from '@wayfinch/mobile/src/components/ModalHost';
import { PromptSheet } from '@wayfinch/mobile/src/components/PromptSheet';
import { ToastHost } from '@wayfinch/mobile/src/components/ToastHost';
import { createAppRuntime } from '@wayfinch/mobile/src/runtime/createAppRuntime';
import { RuntimeContext } from '@wayfinch/mobile/src/runtime/RuntimeContext';
import type { ComponentProps, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import { createTestAdapters } from './support/createTestAdapters';

function renderComponent(element: ReactNode) {
  const runtime = createAppRuntime(createTestAdapters(createInMemoryServer()));
  render(
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <QueryClientProvider client={runtime.queryClient}>
          <ModalHost>{element}</ModalHost>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>,
  );
  return runtime;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('ignores a press on a loading button', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it("closes a sheet on Android's back button", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderComponent(<ActionSheet isOpen onClose={onClose} title="Plan" actions={[]} />);

  addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('shows the crash screen when a child throws', () => {
  jest.spyOn(console, 'error').mockImplementation();
  function ThrowingComponent(): never {
    throw new Error('Render failed');
  }

  renderComponent(
    <ErrorBoundary>
      <ThrowingComponent />
    </ErrorBoundary>,
  );

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

describe('Sheet', () => {
  it.each([
    { isOpen: true, expectedCount: 0 },
    { isOpen: false, expectedCount: 1 },
  ])(
    'exposes $expectedCount controls behind it when isOpen is $isOpen',
    ({ isOpen, expectedCount }) => {
      renderComponent(
        <>
          <Button label="Behind" onPress={jest.fn()} />
          <ActionSheet isOpen={isOpen} title="Plan" actions={[]} onClose={jest.fn()} />
        </>,
      );

      expect(screen.queryAllByRole('button', { name: 'Behind' })).toHaveLength(expectedCount);
    },
  );
});

describe('PromptSheet', () => {
  function submitText(text: string, props: Partial<ComponentProps<typeof PromptSheet>>) {
    renderComponent(
      <PromptSheet
        isOpen
        title="Rename"
        label="Title"
        onClose={jest.fn()}
        onSubmit={jest.fn()}
        {...props}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Title'), text);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  }

  it('submits the trimmed text', async () => {
    const onSubmit = jest.fn();

    submitText('  Lisbon ', { onSubmit });

    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('Lisbon'));
  });

  it('shows the validation message', () => {
    submitText('', { validateValue: () => 'Enter a title' });

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  it('keeps the text when the submission fails', async () => {
    submitText('Lisbon', {
      onSubmit: () => Promise.reject(new ApiError('NOT_FOUND', 'planId is unknown')),
    });
    await screen.findByText('This is no longer available.');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lisbon');
  });
});

describe('ToastHost', () => {
  function showUndoToast(onPress = jest.fn()) {
    const { showToast } = renderComponent(<ToastHost />).toastStore.getState();
    act(() => showToast({ message: 'Stop removed', actions: [{ label: 'Undo', onPress }] }));
  }

  it('runs the pressed action', () => {
    const onUndo = jest.fn();
    showUndoToast(onUndo);

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('dismisses the toast after its action', () => {
    showUndoToast();

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByText('Stop removed')).toBeNull();
  });

  it('dismisses the toast after its timeout', async () => {
    showUndoToast();

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.queryByText('Stop removed')).toBeNull();
  });
});
