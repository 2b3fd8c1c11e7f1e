export const MEDICAL_DISCLAIMER =
  'Bellyleaf is not for medical diagnosis or treatment. Ask a doctor or other expert about health concerns.';
