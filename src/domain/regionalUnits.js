const POUND_COUNTRIES = ['US', 'CA'];
const PSI_COUNTRIES = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ'];

/** Guesses a new rider's units from the phone's region. Shock pumps read psi everywhere. */
export function guessUnits(countryCode) {
  const usesPsi = PSI_COUNTRIES.includes(countryCode);
  return {
    weightUnit: POUND_COUNTRIES.includes(countryCode) ? 'lb' : 'kg',
    lengthUnit: countryCode === 'US' ? 'in' : 'mm',
    pressureUnit: usesPsi ? 'psi' : 'bar',
    suspensionPressureUnit: usesPsi ? null : 'psi',
  };
}
