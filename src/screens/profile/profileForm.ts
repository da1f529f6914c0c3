import { profileFields, type FieldsOf } from '@taperline/domain/records';
import * as yup from 'yup';

export const profileSchema = yup.object(profileFields);

export type ProfileValues = FieldsOf<'profile'>;

/** Untouched fields are left out, because another phone may have changed them in the meantime. */
export function selectEditedValues(
  values: ProfileValues,
  initialValues: ProfileValues,
): Partial<ProfileValues> {
  const names = Object.keys(profileFields) as (keyof ProfileValues)[];
  const editedNames = names.filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
  return Object.fromEntries(editedNames.map((name) => [name, values[name]]));
}
