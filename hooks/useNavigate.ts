import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Routes } from '@/types/routes';

export type Navigator = NativeStackNavigationProp<Routes>;

export const useNavigate = (): Navigator => useNavigation<Navigator>();

/** Opens a question, going back to the question screen if one is open already. */
export function useOpenQuestion(): (auditId: string, slot?: string, filter?: string) => void {
  const navigation = useNavigate();
  return (auditId, slot, filter) => navigation.navigate('Question', { auditId, slot, filter }, { pop: true });
}
