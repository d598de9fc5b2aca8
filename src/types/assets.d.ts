declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
