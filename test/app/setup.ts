import { format } from 'node:util';
import { camera } from './fakes/camera';
import { disk } from './fakes/disk';
import { microphone } from './fakes/recogniser';
import { server } from './fakes/server';
import { system } from './fakes/system';
import { closeApp } from './phone';

// Time passes only when a test says so. The limit is for Babel, which compiles React Native during the first test.
jest.useFakeTimers();
jest.setTimeout(300_000);

globalThis.fetch = server.fetch;

/** The draggable list's, and Firebase's about a disk that a test broke. Any other warning fails its test. */
const KNOWN_WARNINGS = /^InteractionManager has been deprecated|@firebase\/auth.*The disk is unreadable/;

const complaints = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const fake of [disk, server, system, camera.permission, microphone.permission]) fake.reset();
});

afterEach(async () => {
  await closeApp();
  expect(complaints.splice(0).filter((complaint) => !KNOWN_WARNINGS.test(complaint))).toEqual([]);
});
