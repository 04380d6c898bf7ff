import type { ShareSheet } from '@/services/share-sheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { fileName: string; content: string }[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareCsvFile(fileName: string, content: string): Promise<void> {
    this.sharedFiles.push({ fileName, content });
  }
}
