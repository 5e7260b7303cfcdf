import { wordSet } from './words';

export const GIVEN_NAMES = wordSet(`
  aaron abel abigail abraham abril adalberto adan adela adolfo adrian adriana agustin aide alan
  alberto aldo alejandra alejandro alexa alexander alexis alfonsina alfonso alfredo alicia alma
  alondra alonso alvaro amalia amanda amparo ana anabel anahi andrea andres angel angela angelica
  antonia antonio araceli arely ariadna armando arnulfo arturo aurora axel azucena barbara beatriz
  benito benjamin berenice bernardo bertha blanca brandon brayan brenda bruno bryan camila carla
  carlos carmen carolina catalina cecilia celeste celia cesar christian cindy cinthia citlali clara
  claudia concepcion consuelo cristian cristina cuauhtemoc cynthia dafne dalia damian daniel daniela
  dante dario david delia denisse diana diego dolores dora dulce edgar edgardo edith edmundo edna
  eduardo edwin efrain elena elias elisa eliseo elizabeth eloisa elsa elvia elvira emiliano emilio
  emma emmanuel enrique erendira eric erick erik erika ernesto esmeralda esperanza esteban estefania
  estela esther eugenia eugenio eunice eva evelyn ezequiel fabian fabiola fatima fausto federico
  felipe felix fernanda fernando fidel flor francisca francisco frida gabino gabriel gabriela gael
  genaro georgina gerardo german gilberto giovanni gisela gladys gloria gonzalo graciela gregorio
  griselda guadalupe guillermo gustavo hector heriberto hilda homero horacio hugo humberto ignacio
  iker iliana imelda ines ingrid irene iris irma irving isaac isabel isabela isaias isidro ismael
  israel itzel ivan ivette ivonne jacqueline jaime jair janet javier jazmin jennifer jessica jesus
  jimena joaquin jocelyn joel jonathan jorge jose josefa josefina josue juan juana judith julia
  julian julieta julio karen karim karime karina karla kevin laura leonardo leonel leopoldo leticia
  lidia lilia liliana lizbeth lizeth lorena lorenzo lourdes lucero lucia lucio luis luisa lupita ma
  magdalena manuel marcela marcelo marco marcos margarita margarito maria mariana mariano maribel
  maricela marina mario marisela marisol marlene marta martha martin mateo matias mauricio mauro
  maximiliano mayra melina melissa mercedes michelle miguel minerva mireya miriam mirna moises
  monica monserrat montserrat nadia nallely nancy natalia natividad nayeli nelly nestor nicolas
  nidia noe noemi nora norma octavio ofelia olga olivia omar orlando oscar osvaldo oswaldo pablo
  pamela paola patricia patricio paula paulina pedro perla pilar priscila rafael ramiro ramon raquel
  raul rebeca regina renata rene reyna ricardo rigoberto roberto rocio rodolfo rodrigo rogelio
  rolando roman rosa rosalba rosario rosendo roxana ruben ruth salvador samantha samuel sandra
  santiago sara sarai saul sebastian selene sergio silvia socorro sofia sonia stephanie susana tadeo
  tania teresa thalia tomas ulises uriel valentin valentina valeria vanessa veronica vicente victor
  victoria virginia viridiana viviana wendy wilberth xavier ximena xochitl yadira yahir yair yareli
  yazmin yesenia yessica yolanda yuridia zaira zoe zulema`);

export const SURNAMES = wordSet(`
  acevedo acosta aguilar aguirre alarcon alcantara alfaro alvarado amador anaya andrade aranda arce
  arellano arias arriaga arroyo avalos avila aviles ayala baez balderas ballesteros banuelos barajas
  barbosa barragan barrera barrios barron bautista becerra beltran bernal blanco bonilla bravo
  briseno bustamante bustos caballero cabrera calderon camacho campos cano cantu canul carbajal
  cardenas carmona carranza carrasco carrillo casillas castaneda castellanos castillo castro
  ceballos cervantes chan chavarria cisneros contreras cordero cordova corona coronado correa cortes
  cortez cruz cuellar cuevas davila delgado diaz duran elizondo escalante escamilla escobar escobedo
  esparza espinosa espinoza esquivel estrada fierro figueroa flores fonseca franco fuentes galindo
  gallardo gallegos galvan gamboa garcia garza granados guerra guerrero guevara guzman herrera
  hinojosa huerta hurtado ibarra iglesias jaramillo lara leal leon leyva lira lozano lugo luna
  macias madrigal magana maldonado marin mata medina mejia mendoza mercado mesa meza miranda molina
  montano montero montes montiel montoya mora morales moreno munoz murillo najera nava navarro nieto
  noriega ocampo ochoa ojeda olguin olivares olvera ontiveros orozco ortega ortiz osorio pacheco
  padilla palacios palma paredes parra pastor paz pech pena peralta pineda ponce portillo prieto
  puente quezada quintana quintero quiroz ramos rangel rendon renteria reyes reyna rico rincon rios
  rivas rivera robledo robles rocha rojas romero romo rosales rosas rubio ruelas ruiz saavedra salas
  salazar saldana salgado salinas sandoval santana santillan santos saucedo segura serrano sierra
  silva solano solis sosa sotelo soto tamayo tapia toledo torres tovar trejo trevino trujillo urbina
  uribe valadez valdes valdivia valencia valenzuela valle vargas vega velasco ventura vera vidal
  villa villalobos villanueva villarreal villasenor villegas zamora zapata zarate zavala zepeda
  zuniga`);

export const isSurname = (word: string): boolean =>
  SURNAMES.has(word) || (word.length > 4 && word.endsWith('ez'));

export const isNamePart = (word: string): boolean => GIVEN_NAMES.has(word) || isSurname(word);
