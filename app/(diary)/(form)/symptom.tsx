export { SymptomSheet as default } from '../../../components/symptom/SymptomSheet';
