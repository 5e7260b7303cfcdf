export const SHOP_BRANDS = {
  shopping: `
    Amazon = amzn* | servicios comerciales amazon, Mercado Libre = merc libre | mlibre
    Shein, Temu, AliExpress, Alibaba, Shopee, eBay, Etsy, TikTok Shop, Claro Shop, Linio, Privalia
    Liverpool = distribuidora liverpool | el puerto de liverpool, Sears, Suburbia, Coppel, Elektra
    El Palacio de Hierro = palacio de hierro | palacio hierro | el palacio hierro, Sanborns = sanborn, Cimaco, Woolworth
    Zara, Bershka, Pull&Bear = pull and bear, Stradivarius, Massimo Dutti, Oysho, Lefties, Sfera
    H&M = hennes, C&A Moda = c&a mexico, Old Navy, American Eagle, Aéropostale, Forever 21, Uniqlo
    Levi's, Tommy Hilfiger, Calvin Klein, Lacoste, Hugo Boss, Hollister, Banana Republic, Shasa
    Cuidado con el Perro, Aldo Conti, Men's Fashion, Victoria's Secret, Ilusión, Vicky Form, Scappino
    Nike, Adidas, Under Armour, New Balance, Skechers, Converse, Vans, Crocs, Reebok, Lululemon
    Innovasport, Martí = deportes marti, Decathlon, Dportenis, Flexi, Price Shoes, Dorothy Gaynor
    Apple Store = apple com mx, MacStore, iShop = ishop mixup, Mixup, Steren, RadioShack, Best Buy
    Samsung, Xiaomi, Huawei, Cyberpuerta, Office Depot, OfficeMax, Lumen, Miniso, Mumuso, Sephora
    Juguetron, Juguetibici, Lego, Pandora, Swarovski, Bizzarro, Sunglass Hut, Parisina = telas parisina, Modatelas
    Fantasías Miguel, Bath & Body Works = bath and body works, Ulta Beauty, Sally Beauty, Disney Store`,
  housing: `
    The Home Depot = home depot, Sodimac, IKEA, Lowe's, Comex, Sherwin-Williams, Berel, Construrama
    Interceramic, Truper, Fix Ferreterías, Muebles Dico, Muebles Troncoso, Zara Home, H&M Home
    Dormimundo, Luuna, Vianney, Crate & Barrel = crate and barrel, Pottery Barn, West Elm, Bed Bath & Beyond = bed bath, Betterware`,
  health: `
    Farmacias del Ahorro = farmacia del ahorro | farm del ahorro | f ahorro | farm ahorro | fcia del ahorro
    Farmacias Guadalajara = farmacia guadalajara | farm guadalajara | far guad | farm guad | fragua
    Farmacias Similares = farmacia similares | farm similares | farmacias de similares | farm simi
    Farmacias Benavides = farmacia benavides | farm benavides, Farmacias Yza = farmacia yza | yza
    Farmacia San Pablo = farmacias san pablo | farm san pablo | far san pablo | san pablo farmacia, Farmalisto, Prixz
    Laboratorio Chopo = lab medico chopo | lab medico del chopo | laboratorio medico del chopo | lab chopo, Salud Digna
    Olab, Hospital Ángeles = hosp angeles, Médica Sur, Star Médica, Christus Muguerza, Dentalia, Dentimex, GNC
    Devlyn = opticas devlyn, Ópticas Lux, Ben & Frank = ben and frank, Doctoralia
    Farmacia Walmart = walmart farmacia, Farmacia Soriana = soriana farmacia, Farmacia Costco = costco farmacia`,
  pets: `Petco, Maskota, Petsy, Pet's Land, Banfield, PetSmart`,
  'personal-care': `
    Smart Fit = latamgym, Sports World, Sport City, Anytime Fitness, Planet Fitness, Snap Fitness
    Gold's Gym, Wellhub = gympass, TotalPass, Fitpass, ClassPass, Síclo, 9Round, Orangetheory`,
};
