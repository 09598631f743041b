import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the same object for as long as `value`, which must be plain data, stays deeply equal. */
export function useStableValue<Value extends object>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const stableValue = replaceEqualDeep(previousValue, value);
  if (stableValue !== previousValue) setPreviousValue(stableValue);
  return stableValue;
}
