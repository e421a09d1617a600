export const EnquiryScreen = (): null => null
