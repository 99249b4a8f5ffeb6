export const en = {
  scanner: {
    title: 'Scan a barcode',
    aim: 'Point at the product’s barcode',
    torch: 'Torch',
    notFound: 'Product not found',
    search: 'Search by name',
    denied: 'The camera is needed to scan',
    why: 'It only reads product barcodes, and no picture is kept. You can still speak or type.',
    broken: 'The camera could not be started',
  },
};

export const pt: typeof en = {
  scanner: {
    title: 'Ler código de barras',
    aim: 'Aponte para o código do produto',
    torch: 'Lanterna',
    notFound: 'Produto não encontrado',
    search: 'Pesquisar pelo nome',
    denied: 'É preciso a câmara para ler códigos',
    why: 'Só lê o código de barras dos produtos, e nenhuma imagem é guardada. Pode sempre falar ou escrever.',
    broken: 'Não foi possível ligar a câmara',
  },
};
