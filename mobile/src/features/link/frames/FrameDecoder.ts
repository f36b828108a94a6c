/** Together, these limits bound the buffer and how often a character is parsed. */
const MAX_FRAME_BYTES = 16 * 1024;
const MAX_FRAME_DEPTH = 32;

/** A UTF-16 code unit takes at most this many bytes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/**
 * A quoted word, a brace, a quote, an escaped quote or backslash, or a backslash that ends the text.
 * A quoted word, such as a key, needs no handling: its two quotes cancel out.
 */
const TOKEN_PATTERN = /"\w*"|[{}"]|\\["\\]|\\$/g;

const textEncoder = new TextEncoder();

export type JsonObject = Record<string, unknown>;

function isOversized(text: string): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_FRAME_BYTES) return false;
  return textEncoder.encode(text).length > MAX_FRAME_BYTES;
}

function parseCandidate(text: string): JsonObject | null {
  if (!text.includes('"gw"') || isOversized(text)) return null;
  try {
    return JSON.parse(text) as JsonObject;
  } catch {
    // A damaged frame is routine on a radio link, and the next one supersedes it.
    return null;
  }
}

/**
 * Finds the JSON objects that have a `gw` key in one connection's byte stream.
 *
 * After a truncated frame, it is unknown whether the stream is inside a string. So braces are
 * matched on both sides of the quotes, each side with its own stack. Whatever precedes a whole
 * frame, its structural braces all fall on one side, and the braces in its strings on the other.
 */
export class FrameDecoder {
  private readonly textDecoder = new TextDecoder();
  /** The text since the oldest unmatched `{`. */
  private buffer = '';
  /** A backslash whose escaped character has not arrived. */
  private pendingEscape = '';
  /** The index in `buffer` of each unmatched `{`. Every quote swaps the two stacks. */
  private activeStack: number[] = [];
  private inactiveStack: number[] = [];

  get bufferedLength(): number {
    return this.buffer.length;
  }

  /** Returns the objects that `bytes` completes. Never throws. */
  decodeBytes(bytes: Uint8Array): JsonObject[] {
    const text = this.textDecoder.decode(bytes, { stream: true });
    const scannedText = this.pendingEscape + text;
    const scanOffset = this.buffer.length - this.pendingEscape.length;
    this.buffer += text;
    this.pendingEscape = '';

    const objects: JsonObject[] = [];
    let match: RegExpExecArray | null;
    while ((match = TOKEN_PATTERN.exec(scannedText))) {
      const token = match[0];
      if (token === '"') {
        this.swapStacks();
      } else if (token === '{') {
        this.openObject(scanOffset + match.index);
      } else if (token === '}') {
        const object = this.closeObject(scanOffset + match.index);
        if (object) objects.push(object);
      } else if (token === '\\') {
        this.pendingEscape = token;
      }
    }
    this.trimBuffer();
    return objects;
  }

  private swapStacks(): void {
    const { activeStack } = this;
    this.activeStack = this.inactiveStack;
    this.inactiveStack = activeStack;
  }

  private openObject(index: number): void {
    this.activeStack.push(index);
    if (this.activeStack.length > MAX_FRAME_DEPTH) this.activeStack.shift();
  }

  private closeObject(index: number): JsonObject | null {
    const startIndex = this.activeStack.pop();
    if (startIndex === undefined) return null;
    return parseCandidate(this.buffer.slice(startIndex, index + 1));
  }

  /** Drops the text before the oldest `{` that can still start a frame of 1-byte characters. */
  private trimBuffer(): void {
    const { length } = this.buffer;
    const canStartFrame = (index: number): boolean => length - index < MAX_FRAME_BYTES;
    const startIndex = Math.min(
      this.activeStack.find(canStartFrame) ?? length,
      this.inactiveStack.find(canStartFrame) ?? length,
    );
    if (startIndex === 0) return;

    const shiftIndexes = (stack: number[]): number[] =>
      stack.filter(canStartFrame).map((index) => index - startIndex);
    this.activeStack = shiftIndexes(this.activeStack);
    this.inactiveStack = shiftIndexes(this.inactiveStack);
    this.buffer = this.buffer.slice(startIndex);
  }
}
