import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';
import { REGION } from '@/core/calls';
import { keepUserThroughOutages } from '@/src/services/authOutages';
import { authPersistence } from '@/src/services/authPersistence';

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
}

export function connectFirebase(options: FirebaseOptions): FirebaseConnection {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: authPersistence });
  keepUserThroughOutages(auth.config);
  return { auth, functions: getFunctions(app, REGION) };
}
