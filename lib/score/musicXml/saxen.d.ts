/** The part of saxen that Aksak uses. The package has no types of its own. */
declare module 'saxen' {
  export function decode(text: string): string;

  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, attributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag' | 'error' | 'warn', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    write(xml: string): this;
  }
}
