declare module '*.woff2' {
  const asset: string;
  export default asset;
}

declare module '*.ttf' {
  const asset: string;
  export default asset;
}
