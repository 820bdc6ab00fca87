import type { SpeechToken, TokenType } from './SpeechToken';

export class TokenCursor {
  index = 0;

  constructor(
    private readonly tokens: readonly SpeechToken[],
    readonly isEnglish: boolean,
  ) {}

  peekToken(offset = 0): SpeechToken | undefined {
    return this.tokens[this.index + offset];
  }

  /** Returns true when the next tokens have these types, in this order. */
  isAt(...types: TokenType[]): boolean {
    return types.every((type, offset) => this.peekToken(offset)?.type === type);
  }

  /** Consumes the next tokens if `isAt(...types)`, and returns the first of them. */
  consumeTokens(...types: TokenType[]): SpeechToken | undefined {
    if (!this.isAt(...types)) {
      return undefined;
    }
    const firstToken = this.peekToken();
    this.index += types.length;
    return firstToken;
  }

  /** Consumes tokens for as long as they have any of these types. */
  skipTokens(...types: TokenType[]): void {
    while (types.some((type) => this.isAt(type))) {
      this.index += 1;
    }
  }
}
