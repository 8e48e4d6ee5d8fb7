// Common Pakistani names in both scripts, model-written.
const NAMES = `
  Shehzad شہزاد, Shahbaz شہباز, Mudassar مدثر, Muzammil مزمل, Sufyan سفیان,
  Talha طلحہ, Huzaifa حذیفہ, Zeeshan ذیشان, Waqas وقاص, Waqar وقار,
  Adnan عدنان, Arshad ارشد, Irshad ارشاد, Rasheed رشید, Rashid راشد,
  Saleem سلیم, Salman سلمان, Sulaiman سلیمان, Naeem نعیم, Nadeem ندیم,
  Faheem فہیم, Fahad فہد, Ghulam غلام, Mustafa مصطفیٰ, Murtaza مرتضیٰ,
  Yaqoob یعقوب, Younas یونس, Ibrahim ابراہیم, Ismail اسماعیل, Khadija خدیجہ,
  Sumaira سمیرا, Humaira حمیرا, Bushra بشریٰ, Uzma عظمیٰ, Shazia شازیہ,
  Nazia نازیہ, Fouzia فوزیہ, Rukhsana رخسانہ, Shabana شبانہ, Parveen پروین,
  Nasreen نسرین, Kausar کوثر, Mehwish مہوش, Sidra سدرہ, Iqra اقرا,
  Aqsa اقصیٰ, Laiba لائبہ, Areeba اریبہ, Mahnoor ماہنور, Anum انعم,
  Bhatti بھٹی, Cheema چیمہ, Chattha چٹھہ, Gondal گوندل, Warraich وڑائچ,
  Khokhar کھوکھر, Janjua جنجوعہ, Rajput راجپوت, Siddiqui صدیقی, Farooqi فاروقی,
  Hashmi ہاشمی, Bukhari بخاری, Gillani گیلانی, Khattak خٹک, Bangash بنگش,
  Memon میمن, Soomro سومرو, Jatoi جتوئی, Leghari لغاری, Tauqeer توقیر,
  Touseef توصیف, Moeen معین, Shoaib شعیب, Owais اویس, Uzair عزیر,
  Zohaib زوہیب, Daniyal دانیال, Haroon ہارون, Qadeer قدیر, Sarwar سرور`;

export const NAME_PAIRS = NAMES.split(',').map((pair) => pair.trim().split(' '));
