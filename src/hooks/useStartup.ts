import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import type { FirebaseConnection } from '@/src/firebase';
import { present } from '@/src/presenter';
import { restoreSavedData, startServices } from '@/src/services/startup';

/** Whether the first screen can be shown. */
export function useStartup(firebase: FirebaseConnection): boolean {
  const [hasFonts, fontError] = useFonts({ NotoSans_400Regular, NotoSans_700Bold, ...Ionicons.font });
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    const started = restoreSavedData().then(() => startServices(firebase, present));
    void started.then(() => setHasStarted(true));
    return () => void started.then((stop) => stop());
  }, [firebase]);

  return hasStarted && (hasFonts || fontError !== null);
}
