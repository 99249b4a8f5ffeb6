export const en = {
  voice: {
    start: 'Speak',
    stop: 'Stop listening',
    off: 'Microphone off',
    listening: 'Listening…',
    silence: "Didn't catch that",
    denied: 'The microphone is not allowed. You can still type or scan.',
    unavailable: 'Portuguese dictation is off or missing on this device. You can still type or scan.',
    network: "You're offline, or the speech service can't be reached. You can still type.",
    failed: 'The microphone could not be used. Try again.',
  },
};

export const pt: typeof en = {
  voice: {
    start: 'Falar',
    stop: 'Parar de ouvir',
    off: 'Microfone desativado',
    listening: 'A ouvir…',
    silence: 'Não percebi',
    denied: 'Sem permissão para o microfone. Pode escrever ou ler um código.',
    unavailable:
      'O ditado em português está desligado ou não existe neste dispositivo. Pode escrever ou ler um código.',
    network: 'Está sem ligação, ou o serviço de voz não responde. Pode escrever.',
    failed: 'Não foi possível usar o microfone. Tente de novo.',
  },
};
