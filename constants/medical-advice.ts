export const DISCLAIMER =
  'Sixleaf is not a substitute for medical advice, diagnosis or treatment. Talk to your doctor or dietitian before you start an elimination diet.';

export const RED_FLAG_SIGNS = [
  'Blood in your stool',
  'Weight loss that you cannot explain',
  'Diarrhoea that wakes you at night',
  'Fever, anaemia or a lump in your abdomen',
  'Symptoms that began after the age of 50',
  'Symptoms that keep getting worse',
  'Bowel or ovarian cancer, coeliac disease or inflammatory bowel disease in your family',
];
