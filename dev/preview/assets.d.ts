declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module 'react-dom' {
  export function createPortal(children: React.ReactNode, container: Element): React.ReactPortal;
}
