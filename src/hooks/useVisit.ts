import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import { dismissRequests } from '@/src/services/requests/answer';
import { currentRequests } from '@/src/stores/requests';
import { noteShift } from '@/src/stores/tap';
import { useVisitStore } from '@/src/stores/visit';

/** A section that the shopper has moved on from folds after this long with no finger on the screen. */
const FOLD_AFTER_MS = 1_000;

function showWhileFocused(): () => void {
  useVisitStore.setState({ isShown: true });
  return () => useVisitStore.setState({ isShown: false });
}

/** Going straight back from a single term was only a look. */
function dropLook(): void {
  const request = currentRequests()[useVisitStore.getState().look ?? ''];
  if (request && request.state !== 'answered') dismissRequests([request]);
}

/** Ties the visit to the Results screen. */
export function useVisit(): { turn: number; setIsTouching: (isTouching: boolean) => void } {
  const navigation = useNavigation();
  const unfolded = useDeferredValue(useVisitStore((visit) => visit.unfolded));
  const [isTouching, setIsTouching] = useState(false);

  useFocusEffect(showWhileFocused);
  useEffect(
    () => navigation.addListener('beforeRemove', ({ data }) => data.action.type === 'NAVIGATE' || dropLook()),
    [navigation],
  );
  useEffect(() => {
    if (isTouching || unfolded.length < 2) return;
    const timer = setTimeout(() => {
      noteShift();
      useVisitStore.setState({ unfolded: unfolded.slice(-1) });
    }, FOLD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isTouching, unfolded]);

  return { turn: useDeferredValue(useVisitStore(({ turn }) => turn)), setIsTouching };
}
