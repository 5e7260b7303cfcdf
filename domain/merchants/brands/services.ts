export const SERVICE_BRANDS = {
  utilities: `
    CFE = comision federal de electricidad | comision federal | cfe contigo | cfe suministrador
    Telmex = telmex* | telefonos de mexico, Telcel = telcel* | radiomovil dipsa | mi telcel, AT&T, Telnor, Unefon
    Movistar = pegaso pcs, Izzi = cablevision | cablemas, Totalplay, Megacable, Sky México = novavision
    Dish, Starlink, Bait, Virgin Mobile, Axtel, Naturgy, Ecogas, Engie, Gas Express Nieto, Zeta Gas
    Global Gas, Tomza = gas tomza, Sacmex, Siapa, Agua y Drenaje de Monterrey = sadm | serv agua y drenaje, Cespt`,
  subscriptions: `
    Netflix = netflix*, Spotify = spotify*, Disney+ = disney plus | star plus, HBO Max = hbo | max com | help max com, ViX
    Amazon Prime = amzn prime | amazon mx prime | amazon com mx prime, Prime Video = amazon prime video
    Amazon Music = amzn music, Kindle = amazon kindle, Audible
    Amazon Digital = amazon mx digital | amzn digital, Amazon Web Services = aws
    Apple = apple com bill | itunes | apl itunes | icloud, YouTube = youtube*, Paramount+ = paramount plus
    Google One = google storage | google google one | google google storage, Google Play, Google Cloud
    Google Workspace = google gsuite | gsuite, Microsoft = msft | office 365, Adobe, Canva, Dropbox
    ChatGPT = openai, Claude = anthropic, Midjourney, Perplexity, GitHub, Notion, Figma, Zoom, Slack
    Crunchyroll, Mubi, Claro Video, Deezer, Tidal, DAZN, F1 TV, Storytel, Scribd, Patreon, LinkedIn
    Tinder, Bumble, Grindr, OnlyFans, Discord, NordVPN, 1Password, McAfee, Norton, GoDaddy, Wix
    Hostinger, Evernote, Grammarly, CapCut, Uber One = uber pass, Rappi Pro = rappi prime, Meli Plus = meli mas | meli suscripcion`,
  entertainment: `
    Cinépolis, Cinemex = cinemex*, Cineteca Nacional, Ticketmaster, Superboletos, Boletia, Eventbrite, StubHub
    Disneyland = disney world | walt disney world, Six Flags, KidZania, Recórcholis, Steam = steamgames | steampowered | wl steam, Nintendo, Roblox
    PlayStation = sony playstation | sony interactive | psn, Xbox = microsoft xbox | msft xbox
    Epic Games, Riot Games = riot, Twitch, Caliente.mx, Codere, PlayCity, Bet365`,
  education: `
    Platzi, Udemy, Coursera, Domestika, Crehana, Duolingo, Open English, Harmon Hall, Berlitz, Kumon
    Tec de Monterrey = itesm | tecnologico de monterrey, Tecmilenio, UVM, Unitec, UNAM
    Gandhi = libreria gandhi | librerias gandhi, El Sótano = libreria el sotano`,
  insurance: `
    GNP = grupo nacional provincial, AXA, MetLife, Quálitas, Mapfre, Allianz, Chubb, HDI, Zurich
    Seguros Monterrey = seg monterrey, Seguros Atlas, Bupa, Ana Seguros`,
  government: `Gobierno del Estado de México = gob edo mex | gob edo de mex, Gobierno de la CDMX = gob cdmx`,
  loans: `Kueski = kueski*, Aplazo, Infonavit, Fovissste, Fonacot = infonacot, DiDi Préstamos, Creditea`,
  'card-payment': `RappiCard, Stori, DiDi Card, American Express`,
  'own-transfer': `Cetesdirecto, GBM, Kuspit, Fintual, Bitso`,
};
