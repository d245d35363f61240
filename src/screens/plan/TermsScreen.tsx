import { Screen } from '@/components/shared/Screen';

/** SCAFFOLD */
export function TermsScreen() {
  return <Screen title="Terms">{null}</Screen>;
}
