import type { UnitSystem } from '@taperline/domain/records';
import { createUnitFormatter, type UnitFormatter } from '@taperline/domain/units';
import { createContext, useContext, type ReactNode } from 'react';
import { DEVICE_LOCALE } from './locale';

const FORMATTERS: Record<UnitSystem, UnitFormatter> = {
  metric: createUnitFormatter('metric', DEVICE_LOCALE),
  imperial: createUnitFormatter('imperial', DEVICE_LOCALE),
};

const UnitsContext = createContext(FORMATTERS.metric);

/** Sets the unit system of every figure and field below it. Providers can be nested. */
export function UnitsProvider({
  system,
  children,
}: {
  system: UnitSystem;
  children: ReactNode;
}): ReactNode {
  return <UnitsContext value={FORMATTERS[system]}>{children}</UnitsContext>;
}

export function useUnits(): UnitFormatter {
  return useContext(UnitsContext);
}
