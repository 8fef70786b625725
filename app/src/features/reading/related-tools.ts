import type { Article } from '@grief/shared/contract/articles';
import type { Destination } from '../../routes';

export const RELATED_TOOLS: Record<Article['tool'], { title: string; hint: string; to: Destination }> = {
  breathe: { title: 'Breathe for a minute', hint: 'Something slow to follow', to: { screen: 'Breathing' } },
  listen: { title: 'Listen to something', hint: 'A few quiet minutes', to: { screen: 'AudioLibrary' } },
  journal: { title: 'Write in your journal', hint: 'A line is enough', to: { screen: 'Journal' } },
  reflect: { title: 'Answer a question', hint: 'Choose one, and skip the rest', to: { screen: 'Reflect' } },
  letters: { title: 'Write a letter', hint: "It isn't shared with your family", to: { screen: 'Letters' } },
  'memory-board': {
    title: 'Keep a memory',
    hint: 'A photo or a story, with your family',
    to: { screen: 'MemoryBoard' },
  },
  'care-plan': {
    title: 'See your care plan',
    hint: 'A few small things for this week',
    to: { screen: 'CarePlan' },
  },
  checklist: {
    title: 'See what needs doing',
    hint: 'The steps for your country',
    to: { screen: 'Checklist' },
  },
  'funeral-plan': {
    title: 'Open the funeral plan',
    hint: 'Share out the tasks and dates',
    to: { screen: 'Funeral' },
  },
  'funeral-homes': { title: 'Find funeral homes', hint: 'Who to ask for a price', to: { screen: 'Finder' } },
  vault: { title: 'Open the document vault', hint: 'The papers, in one place', to: { screen: 'Vault' } },
  family: { title: 'Invite someone', hint: 'Share memories and plans', to: { screen: 'Family' } },
  'hard-dates': {
    title: 'Look at the dates ahead',
    hint: 'So that none takes you by surprise',
    to: { screen: 'HardDates' },
  },
  help: { title: 'Talk to a person', hint: 'Helplines where you are', to: { screen: 'Help' } },
};
