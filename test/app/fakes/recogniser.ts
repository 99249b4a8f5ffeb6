import { EventEmitter } from 'node:events';
import { Permission } from '@/test/app/fakes/permission';

const events = new EventEmitter();

export const microphone = { permission: new Permission() };

export const partial = (transcript) => ['result', { isFinal: false, results: [{ transcript }] }];
export const final = (transcript?) => ['result', { isFinal: true, results: transcript ? [{ transcript }] : [] }];
export const error = (code) => ['error', { error: code }];
export const nomatch = ['nomatch'];
export const end = ['end'];

export function send(...order) {
  for (const [name, event] of order) if (events.listenerCount(name) > 0) events.emit(name, event);
}

/** Stands in for expo-speech-recognition's native module. Tests send its events in the order that a platform does. */
export const recogniser = {
  getPermissionsAsync: microphone.permission.check,
  requestPermissionsAsync: microphone.permission.request,
  isRecognitionAvailable: jest.fn(() => true),
  setAudioSessionActiveIOS: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(() => void setTimeout(() => send(error('aborted'), end))),
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
