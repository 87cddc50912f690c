import type { Language } from '@/types/language';
import type { Day } from '@/types/time';

export interface DayPickerProps {
  label: string;
  placeholder: string;
  language: Language;
  value: Day | null;
  /** An empty text stands for an entry that is no day, such as 31 April or one without its year. */
  onChange: (day: Day | null) => void;
  /** Whether the day is being typed, which only a browser allows. */
  onTyping?: (typing: boolean) => void;
}
