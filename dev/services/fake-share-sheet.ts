import type { ShareSheet } from '@/services/share-sheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
