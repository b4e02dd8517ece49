import { slugOf } from "../place-terms.js";

const SITE = "https://www.airalo.com";

// A fixed table: locale data says "Czechia" and "Türkiye", which are not pages.
const COUNTRY_SLUGS = new Map(
  `
  AD:andorra AE:united-arab-emirates AF:afghanistan AG:antigua-and-barbuda
  AI:anguilla AL:albania AM:armenia AR:argentina AT:austria AU:australia
  AW:aruba AZ:azerbaijan BA:bosnia-and-herzegovina BB:barbados BD:bangladesh
  BE:belgium BF:burkina-faso BG:bulgaria BH:bahrain BJ:benin BM:bermuda
  BN:brunei BO:bolivia BR:brazil BS:bahamas BT:bhutan BW:botswana BY:belarus
  BZ:belize CA:canada CH:switzerland CL:chile CM:cameroon CN:china
  CO:colombia CR:costa-rica CV:cape-verde CW:curacao CY:cyprus
  CZ:czech-republic DE:germany DK:denmark DM:dominica DO:dominican-republic
  DZ:algeria EC:ecuador EE:estonia EG:egypt ES:spain ET:ethiopia FI:finland
  FJ:fiji FO:faroe-islands FR:france GA:gabon GB:united-kingdom GD:grenada
  GE:georgia GF:french-guiana GG:guernsey GH:ghana GI:gibraltar GL:greenland
  GM:gambia GN:guinea GP:guadeloupe GR:greece GT:guatemala GU:guam GY:guyana
  HK:hong-kong HN:honduras HR:croatia HT:haiti HU:hungary ID:indonesia
  IE:ireland IL:israel IM:isle-of-man IN:india IQ:iraq IS:iceland IT:italy
  JE:jersey JM:jamaica JO:jordan JP:japan KE:kenya KG:kyrgyzstan KH:cambodia
  KR:south-korea KW:kuwait KY:cayman-islands KZ:kazakhstan LA:laos
  LB:lebanon LI:liechtenstein LK:sri-lanka LR:liberia LS:lesotho
  LT:lithuania LU:luxembourg LV:latvia MA:morocco MC:monaco MD:moldova
  ME:montenegro MG:madagascar ML:mali MN:mongolia MO:macao MQ:martinique
  MT:malta MU:mauritius MV:maldives MW:malawi MX:mexico MY:malaysia
  MZ:mozambique NA:namibia NE:niger NG:nigeria NI:nicaragua NL:netherlands
  NO:norway NP:nepal NZ:new-zealand OM:oman PA:panama PE:peru
  PF:french-polynesia PG:papua-new-guinea PH:philippines PK:pakistan
  PL:poland PR:puerto-rico PT:portugal PY:paraguay QA:qatar RE:reunion
  RO:romania RS:serbia RW:rwanda SA:saudi-arabia SC:seychelles SE:sweden
  SG:singapore SI:slovenia SK:slovakia SL:sierra-leone SN:senegal
  SR:suriname SV:el-salvador TD:chad TG:togo TH:thailand TJ:tajikistan
  TN:tunisia TO:tonga TR:turkey TT:trinidad-and-tobago TW:taiwan TZ:tanzania
  UA:ukraine UG:uganda US:united-states UY:uruguay UZ:uzbekistan
  VE:venezuela VN:vietnam VU:vanuatu WS:samoa ZA:south-africa ZM:zambia
  ZW:zimbabwe
`
    .trim()
    .split(/\s+/)
    .map((entry) => entry.split(":")),
);

const CONTINENT_SLUGS = new Map([
  ["europe", "europe"],
  ["europa", "europe"],
  ["asia", "asia"],
  ["asie", "asia"],
  ["asien", "asia"],
]);

const pageOf = ({ country, name }) =>
  country ? COUNTRY_SLUGS.get(country) : CONTINENT_SLUGS.get(slugOf(name));

export default {
  name: "Airalo",
  categories: ["esim"],
  link({ destination }) {
    const slug = destination && pageOf(destination);
    return slug
      ? { url: `${SITE}/${slug}-esim`, carries: ["destination"] }
      : { url: `${SITE}/`, carries: [] };
  },
};
