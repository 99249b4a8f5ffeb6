export const en = {
  voice: {
    start: 'Speak',
    stop: 'Stop listening',
    close: 'Close the microphone',
    off: 'Microphone off',
    hint: 'Tap and say “leite, ovos e 2 iogurtes”',
    openHint: 'End with “é tudo” or “Pagar”',
    prompt: 'Say what you need',
    listening: 'Listening…',
    searching: 'Searching…',
    overheard: 'Not taken as a request',
    silence: "Didn't catch that",
    talk: 'That sounded like a conversation, so the microphone closed.',
    'cut-off': 'The last words were cut off, and changed nothing.',
    denied: 'The microphone is not allowed. You can still type or scan.',
    'service-denied':
      'The microphone is not allowed for this phone’s speech service, usually the Google app. Allow it in the phone’s settings.',
    unavailable: 'Portuguese dictation is off or missing on this device. You can still type or scan.',
    network: "You're offline, or the speech service can't be reached. You can still type.",
    interrupted: 'Listening was interrupted. Tap the microphone to go on.',
    unrecognised: "Didn't catch the rest. Tap the microphone to go on.",
    failed: 'The microphone could not be used. Try again.',
  },
};

export const pt: typeof en = {
  voice: {
    start: 'Falar',
    stop: 'Parar de ouvir',
    close: 'Desligar o microfone',
    off: 'Microfone desativado',
    hint: 'Toque e diga «leite, ovos e 2 iogurtes»',
    openHint: 'Termine com «é tudo» ou «Pagar»',
    prompt: 'Diga o que precisa',
    listening: 'A ouvir…',
    searching: 'A pesquisar…',
    overheard: 'Não pareceu um pedido',
    silence: 'Não percebi',
    talk: 'Parecia uma conversa, por isso o microfone desligou-se.',
    'cut-off': 'As últimas palavras ficaram a meio e nada mudou.',
    denied: 'Sem permissão para o microfone. Pode escrever ou ler um código.',
    'service-denied':
      'Sem permissão para o microfone no serviço de voz, em geral a app Google. Dê-lha nas definições do telemóvel.',
    unavailable:
      'O ditado em português está desligado ou não existe neste dispositivo. Pode escrever ou ler um código.',
    network: 'Está sem ligação, ou o serviço de voz não responde. Pode escrever.',
    interrupted: 'O ditado foi interrompido. Toque no microfone para continuar.',
    unrecognised: 'Não percebi o resto. Toque no microfone para continuar.',
    failed: 'Não foi possível usar o microfone. Tente de novo.',
  },
};
