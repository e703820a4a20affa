import { fireEventAsync, screen } from '@testing-library/react-native';
import { SCREEN_FLOWS } from '../support/screen-flows';
import { expectText, launchApp, tapControl } from './app-driver';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  persist: () => undefined,
};

/** The test renderer has no layout engine, and the canvases draw only once they have a size. */
async function fireLayoutEvents() {
  const views = screen.root.findAll((node) => node.type === 'View' && node.props.onLayout);
  for (const view of views) await fireEventAsync(view, 'layout', LAYOUT_EVENT);
}

test.each(SCREEN_FLOWS)('the $name screens render without errors', async ({ profile, steps }) => {
  const logError = jest.spyOn(console, 'error').mockImplementation().mockClear();
  await launchApp(profile);
  for (const { taps, text } of steps) {
    for (const controlName of taps) await tapControl(controlName);
    await expectText(text);
    await fireLayoutEvents();
  }
  // Sync and animations update state on real timers, outside act().
  const errors = logError.mock.calls.filter(([message]) => !/not wrapped in act/.test(message));
  expect(errors).toEqual([]);
});
