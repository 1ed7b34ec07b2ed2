export type SampleSize = 'month' | 'fiveYears' | 'tenThousand';
