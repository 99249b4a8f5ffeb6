import { format } from 'node:util';
import { camera } from '@/test/app/fakes/camera';
import { disk } from '@/test/app/fakes/disk';
import { microphone } from '@/test/app/fakes/recogniser';
import { server } from '@/test/app/fakes/server';
import { system } from '@/test/app/fakes/system';
import { closeApp } from '@/test/app/phone';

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
