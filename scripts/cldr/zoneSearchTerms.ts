// prettier-ignore
/** Cities and local spellings that `@vvo/tzdb`, which lists four cities per zone, omits. */
export const EXTRA_CITIES: Record<string, string[]> = {
  'Africa/Cairo': ['الإسكندرية'],
  'Africa/Casablanca': ['Marrakesh', 'الرباط'],
  'Africa/Johannesburg': ['Pretoria'],
  'Africa/Lagos': ['Abuja'],
  'America/Chicago': ['Austin', 'Kansas City', 'Minneapolis', 'Nashville', 'New Orleans', 'St. Louis'],
  'America/Denver': ['Salt Lake City'],
  'America/Los_Angeles': ['Las Vegas', 'Portland, Oregon', 'Sacramento', 'Seattle'],
  'America/New_York': ['Atlanta', 'Boston', 'Charlotte', 'Miami', 'Orlando', 'Pittsburgh', 'Washington', 'Washington, D.C.'],
  'America/Sao_Paulo': ['Brasília'],
  'America/Mexico_City': ['Guadalajara'],
  'America/Toronto': ['Québec'],
  'Asia/Dubai': ['أبوظبي'],
  'Asia/Ho_Chi_Minh': ['Hanoi', 'Hà Nội'],
  'Asia/Jerusalem': ['תל אביב'],
  'Asia/Karachi': ['Islamabad', 'Multan', 'Quetta', 'Rawalpindi', 'اسلام آباد', 'لاہور'],
  'Asia/Kolkata': ['Ahmedabad', 'Bangalore', 'Chennai', 'Jaipur', 'New Delhi', 'Pune', 'दिल्ली', 'मुंबई'],
  'Asia/Makassar': ['Bali'],
  'Asia/Riyadh': ['Dammam', 'Mecca', 'Medina', 'المدينة المنورة', 'جدة', 'مكة المكرمة'],
  'Asia/Seoul': ['부산'],
  'Asia/Shanghai': ['Guangzhou', 'Hangzhou', 'Shenzhen', 'Wuhan', '北京', '广州', '深圳'],
  'Asia/Almaty': ['Астана'],
  'Asia/Tokyo': ['Kyoto', '京都', '大阪'],
  'Europe/Berlin': ['Cologne', 'Düsseldorf', 'Frankfurt', 'München', 'Stuttgart'],
  'Europe/London': ['Belfast', 'Cardiff', 'Edinburgh', 'Liverpool'],
  'Europe/Moscow': ['Санкт-Петербург'],
  'Europe/Rome': ['Florence', 'Milano', 'Venice'],
  'Europe/Zurich': ['Bern', 'Geneva'],
};

/** Common names that CLDR does not give, by country code. */
export const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'England', 'Scotland', 'Wales'],
  NL: ['Holland'],
  SA: ['KSA'],
  US: ['US', 'USA'],
};
