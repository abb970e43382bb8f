const splitWords = text => text.trim().split(/\s+/);

export const MODIFIERS = splitWords(`
  Amber Bitter Borrowed Broken Burning Careless Cold Copper Crooked Distant Early Electric Empty
  Endless Faded Falling Foolish Frozen Gentle Golden Heavy Hidden Hollow Honest Idle Last Lonely
  Lost Loud Lucky Midnight Narrow Neon Northern Open Pale Paper Patient Quiet Restless Rusted
  Scarlet Secret Shallow Silver Sleepless Slow Small Southern Stolen Strange Sudden Sweet Tangled
  Tender Velvet Violet Wandering Wild Young
`);

export const NOUNS = splitWords(`
  Anchor Arrow Avenue Balcony Bell Bridge Candle Canyon Carousel Cinema City Cloud Coast Compass
  Crown Daughter Desert Door Dream Echo Engine Feather Fever Field Fire Flower Garden Ghost Harbour
  Heart Highway Horizon Hotel Island Kingdom Ladder Lantern Letter Machine Meadow Mirror Moon
  Morning Mountain Ocean Orchard Parade Promise Radio Rain River Road Satellite Season Shadow Signal
  Sparrow Station Storm Stranger Summer Telephone Thunder Tide Tower Train Valley Window Winter Wolf
`);

export const CONNECTORS = ['of the', 'in the', 'on the', 'for a', 'and the', 'Under the', '&'];

export const VERSION_TAGS = [
  '(Live)',
  '(Acoustic)',
  '(Radio Edit)',
  '(Demo)',
  '(En Vivo)',
  '(Live) [Remastered]',
  '[Extended Remix]',
  '[Mono]',
  '- 2011 Remaster',
  '- Single Version',
  '-Acoustic Version-',
];

export const SUBTITLES = ['(Part 2)', '(Come Back Home)', '- Chapter One', '(What You Said)'];

export const NON_ASCII_SCRIPTS = [
  [
    '',
    '夜 空 雨 桜 海 風 夢 星 ひかり さよなら 約束 季節 花火 ソーダ 手紙 東京 の街 の歌 未来 記憶',
  ],
  ['', '月光 故乡 思念 远方 春天 时间 城市 温柔 晚风 少年 河流 等待 回忆 天空 自由 孤独 清晨 灯火'],
  [
    ' ',
    '새벽 바다 너의 우리 하늘 편지 봄날 기억 노래 거리 별빛 안녕 마음 여름 바람 첫눈 오늘 약속',
  ],
  [
    ' ',
    'ночь город ветер море снег письмо тихий белый дорога звезда окно река лето дом свет песня',
  ],
  [' ', 'νύχτα θάλασσα αγάπη φως δρόμος καράβι όνειρο βροχή καρδιά ήλιος νησί αέρας γράμμα αυλή'],
  [' ', 'ليل قمر بحر حب طريق مطر قلب نور مدينة حلم سماء وردة رسالة صباح نجمة غريب'],
  [' ', 'रात चाँद दिल सपना बारिश रास्ता शहर नदी हवा गीत सुबह याद तारा सागर रंग धूप'],
  [
    ' ',
    'Corazón Mañana Canción Été Rêve Déjà Fenêtre Über Grün Straße São Coração Själ Höst Güneş',
  ],
].map(([separator, text]) => ({ separator, words: splitWords(text) }));

export const BASE_GENRES = [
  ...splitWords('Pop Rock Alternative Hip-Hop/Rap Electronic R&B/Soul Dance Folk Country Jazz'),
  'Hip Hop/Rap',
  ...splitWords('Latin Classical Metal Soundtrack Reggae Blues Punk Ambient House'),
];

export const GENRE_PREFIXES = splitWords(
  'Indie Classic Modern Latin Nordic Experimental Psychedelic Acoustic Underground',
);
