import type { QrTarget } from '../document/layers';
import type { LanguageCode } from '../languages';

/** Model-written. */
// prettier-ignore
export const QR_CAPTIONS: Record<LanguageCode, Record<QrTarget, string>> = {
  en: { whatsApp: 'Scan to order', upi: 'Scan to pay', website: 'Scan to visit' },
  hi: { whatsApp: 'स्कैन कर ऑर्डर करें', upi: 'स्कैन कर भुगतान करें', website: 'स्कैन कर साइट देखें' },
  ta: { whatsApp: 'ஆர்டர் செய்ய\nஸ்கேன் செய்க', upi: 'பணம் செலுத்த\nஸ்கேன் செய்க', website: 'தளத்தைக் காண\nஸ்கேன் செய்க' },
  te: { whatsApp: 'స్కాన్ చేసి\nఆర్డర్ చేయండి', upi: 'స్కాన్ చేసి చెల్లించండి', website: 'స్కాన్ చేసి చూడండి' },
  kn: { whatsApp: 'ಸ್ಕ್ಯಾನ್ ಮಾಡಿ\nಆರ್ಡರ್ ಮಾಡಿ', upi: 'ಸ್ಕ್ಯಾನ್ ಮಾಡಿ ಪಾವತಿಸಿ', website: 'ಸ್ಕ್ಯಾನ್ ಮಾಡಿ ನೋಡಿ' },
  ml: { whatsApp: 'ഓർഡർ ചെയ്യാൻ\nസ്കാൻ ചെയ്യൂ', upi: 'പണമടയ്ക്കാൻ\nസ്കാൻ ചെയ്യൂ', website: 'സന്ദർശിക്കാൻ\nസ്കാൻ ചെയ്യൂ' },
  bn: { whatsApp: 'স্ক্যান করে অর্ডার দিন', upi: 'স্ক্যান করে পে করুন', website: 'স্ক্যান করে দেখুন' },
  mr: { whatsApp: 'स्कॅन करून ऑर्डर करा', upi: 'स्कॅन करून पैसे द्या', website: 'स्कॅन करून भेट द्या' },
  pa: { whatsApp: 'ਸਕੈਨ ਕਰਕੇ ਆਰਡਰ ਕਰੋ', upi: 'ਸਕੈਨ ਕਰਕੇ ਭੁਗਤਾਨ ਕਰੋ', website: 'ਸਕੈਨ ਕਰਕੇ ਸਾਈਟ ਵੇਖੋ' },
  gu: { whatsApp: 'સ્કેન કરી ઓર્ડર કરો', upi: 'સ્કેન કરી ચૂકવો', website: 'સ્કેન કરી સાઇટ જુઓ' },
  or: { whatsApp: 'ସ୍କାନ୍ କରି ଅର୍ଡର କରନ୍ତୁ', upi: 'ସ୍କାନ୍ କରି ପୈଠ କରନ୍ତୁ', website: 'ସ୍କାନ୍ କରି ଦେଖନ୍ତୁ' },
  as: { whatsApp: 'স্কেন কৰি অৰ্ডাৰ দিয়ক', upi: 'স্কেন কৰি পৰিশোধ কৰক', website: 'স্কেন কৰি চাওক' },
  ur: { whatsApp: 'اسکین کر کے آرڈر دیں', upi: 'اسکین کر کے ادا کریں', website: 'اسکین کر کے دیکھیں' },
};
