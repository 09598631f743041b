declare module '*.wasm' {
  const assetModule: number;
  export default assetModule;
}
