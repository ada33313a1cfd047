declare module '*.otf' {
  /** An asset's number on a phone, its URL in a browser. */
  const asset: number | string;
  export default asset;
}
