declare module '*.wasm' {
  const address: string;
  export default address;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
