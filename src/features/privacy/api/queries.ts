import { useQuery } from '@tanstack/react-query';
import { getLocationOptions, listCountriesOptions, type Country } from '@/api';

export function useLocationQuery(profileId: string) {
  return useQuery(getLocationOptions({ path: { id: profileId } }));
}

const convertToOptions = (countries: Country[]) =>
  countries.map(({ code, name }) => ({ value: code, title: name }));

export function useCountryOptionsQuery() {
  return useQuery({ ...listCountriesOptions(), select: convertToOptions });
}
