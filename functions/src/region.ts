export const REGION = 'europe-west1';
