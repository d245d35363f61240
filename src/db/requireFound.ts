import { AppError } from '@/types/errors';

/** `description` names the lookup key and its value, such as `scanId 42`. */
export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) {
    throw new AppError('notFound', `No record for ${description}`);
  }
  return value;
}
