import { profileFields, type FieldsOf } from '@taperline/domain/records';
import * as yup from 'yup';

export const profileSchema = yup.object(profileFields);

export type ProfileValues = FieldsOf<'profile'>;
