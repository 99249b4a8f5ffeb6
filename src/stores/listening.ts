import { create } from 'zustand';

interface ListeningState {
  isOpen: boolean;
  /** The phrase that is being said, or else the last one. */
  words: string;
  /** How far those words have got. */
  stage: 'hearing' | 'taken' | 'overheard';
  /** How many phrases are running or waiting for their turn. They outlast the microphone. */
  running: number;
}

export const useListeningStore = create<ListeningState>(() => ({
  isOpen: false,
  words: '',
  stage: 'hearing',
  running: 0,
}));
