import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { t } from '@/src/i18n';
import { MILK } from '@/test/app/fakes/server';
import { button, enter, happen, nativeViews, wait } from '@/test/app/phone';
import { createList, openAsGuest } from '@/test/app/shopper';

const list = () => nativeViews('RCTScrollView').find(({ props }) => props.data?.[0]?.sku === MILK.sku);
const isLocked = () => !list().props.scrollEnabled;

/** Sends an event to the list's own pan gesture, as the phone would. */
function pan(handler, state) {
  const detectors = screen.UNSAFE_getAllByType(GestureDetector);
  const { handlers } = detectors.find(({ props }) => props.gesture.handlers?.onTouchesUp).props.gesture;
  handlers[handler]?.({ state, translationY: state === State.BEGAN ? 0 : 30 });
}

async function step(event) {
  await happen(event);
  await wait(100);
}

beforeEach(async () => {
  await openAsGuest();
  await createList('Semana');
  await enter(t('list.field'), 'leite');
  await enter(t('list.field'), 'manteiga');
  await step(() => {
    pan('onTouchesDown');
    pan('onBegin', State.BEGAN);
    fireEvent(button(t('list.reorder', MILK)), 'touchStart');
  });
});

test('a touch on a handle that is cancelled before it pulls leaves the list usable', async () => {
  await step(() => {
    pan('onTouchesCancelled');
    pan('onFinalize', State.CANCELLED);
  });
  expect(isLocked()).toBe(false);
});

test.each(['END', 'CANCELLED'])('a pull drags the row until the gesture is at %s', async (state) => {
  await step(() => pan('onUpdate', State.ACTIVE));
  expect(isLocked()).toBe(true);
  const dragged = list();
  await step(() => pan('onEnd', State[state]));
  await wait(5000);
  expect(isLocked()).toBe(false);
  expect(list() === dragged).toBe(true);
});

test('a drag whose end the library missed does not leave the list locked', async () => {
  await step(() => pan('onUpdate', State.ACTIVE));
  await step(() => pan('onBegin', State.BEGAN));
  expect(isLocked()).toBe(true);
  await wait(200);
  expect(isLocked()).toBe(false);
});
