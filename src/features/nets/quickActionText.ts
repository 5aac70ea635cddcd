import type { QuickAction } from '../../domain/transitions';

interface QuickActionText {
  /** The sheet's title. */
  question: string;
  /** The toast once the action is stored. */
  confirmation: string;
}

export function getQuickActionText(action: QuickAction, code: string): QuickActionText {
  switch (action) {
    case 'deploy':
      return { question: `Deploy ${code}?`, confirmation: `${code} deployed` };
    case 'recover':
      return { question: `Recover ${code}?`, confirmation: `${code} recovered` };
    case 'wash':
      return { question: `Record a wash of ${code}?`, confirmation: `${code} washed` };
    case 'repair':
      return { question: `Start repairing ${code}?`, confirmation: `${code} is in repair` };
    case 'finish_repair':
      return { question: `Finish repairing ${code}?`, confirmation: `${code} repaired` };
    case 'mark_dirty':
      return { question: `Mark ${code} dirty?`, confirmation: `${code} marked dirty` };
    case 'move_to_storage':
      return { question: `Store ${code}?`, confirmation: `${code} stored` };
    case 'retrieve_clean':
      return { question: `Take ${code} out clean?`, confirmation: `${code} taken out clean` };
    case 'retrieve_dirty':
      return { question: `Take ${code} out dirty?`, confirmation: `${code} taken out dirty` };
  }
}
