import { EventEmitter } from 'node:events';
import { Permission } from '@/test/app/fakes/permission';

const events = new EventEmitter();

export const microphone = { permission: new Permission(), isOn: false };

const result = (isFinal, readings) => ['result', { isFinal, results: readings.map((transcript) => ({ transcript })) }];

export const partial = (...readings) => result(false, readings);
export const final = (...readings) => result(true, readings);
export const error = (code) => ['error', { error: code }];
export const start = ['start'];
export const nomatch = ['nomatch'];
export const end = ['end'];

export function send(...order) {
  for (const [name, event] of order) {
    if (name === 'start' || name === 'end') microphone.isOn = name === 'start';
    if (events.listenerCount(name) > 0) events.emit(name, event);
  }
}

/** A native call that sends these events, as always a moment later. */
export const answering =
  (...order) =>
  () =>
    void setTimeout(() => send(...order));

/** Stands in for expo-speech-recognition's native module. Tests send its events in the order that a platform does. */
export const recogniser = {
  getPermissionsAsync: microphone.permission.check,
  requestPermissionsAsync: microphone.permission.request,
  isRecognitionAvailable: jest.fn(() => true),
  setAudioSessionActiveIOS: jest.fn(),
  start: jest.fn(answering(start)),
  stop: jest.fn(),
  abort: jest.fn(answering(error('aborted'), end)),
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
