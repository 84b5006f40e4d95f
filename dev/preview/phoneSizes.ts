export interface PhoneSize {
  width: number;
  height: number;
}

export const PHONE_SIZES = {
  '320 × 568': { width: 320, height: 568 },
  '390 × 844': { width: 390, height: 844 },
  '430 × 932': { width: 430, height: 932 },
} satisfies Record<string, PhoneSize>;

export const TEXT_SIZES = { '100%': 1, '135%': 1.35, '200%': 2 };
