import type { Language } from '@/types/language';
import type { Day } from '@/types/time';

export interface DayPickerProps {
  label: string;
  placeholder: string;
  language: Language;
  value: Day | null;
  onChange: (day: Day | null) => void;
}
