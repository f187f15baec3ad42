// Metro resolves an imported image to its id in the asset registry.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.svg' {
  const assetId: number;
  export default assetId;
}
