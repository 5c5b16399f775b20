// What people say around a question. None of it may narrow the rows: a word that could is left out, so that a
// question which has it is refused rather than answered without it. Model-labelled.

const PHRASES = `
  buen{os días,as tardes,as noches,as,o}|qué tal|un saludo|de antemano|a ver|es que|o sea|a {ser posible,poder ser}
  en total|al mes|a fin de mes|lo que sea
  {,más} {información,info,detalles,datos} {sobre,de,del,acerca}|no {sé,se} {si,qué,cuál,cuáles,dónde}|no tengo claro
  no {encuentro,veo}|no me importa|me da igual|no estoy segur{o,a}|cambiar de aires|cambio de aires|dar el salto|por ahí
  {ir,irme,irnos,trabajar,vivir,salir,marcharme,destino,destinos,puesto,puestos,plaza,plazas} fuera
  servicio exterior|administración {,pública,del estado,general del estado,civil del estado}|del estado|función pública|empleado público
  {vivo,vivimos,estoy,trabajo,destinado,destinada,que} en {madrid,españa}|{que,con,desde} madrid|{than,than in,to,with} madrid|servicios centrales
  {trabajo,estoy} en {hacienda,un ministerio,el ministerio,la administración,la age,la seguridad social,el sepe}
  quién{,es} {puede,pueden,podría}|who can|para quien|sin {hijos,trienios}|no tengo {hijos,trienios}|no {children,kids}
  cada {uno,una,mes}|{un,una} {compañero,compañera,amigo,amiga}|cuántas veces|how many times
  roughly {what,how much}|filled {by,through}|{cubierto,cubiertos,cubiertas} por|régimen general|en general|grado {,personal} {,consolidado}|mi {mujer,marido,pareja,familia,esposa,esposo,novia,novio}
  al año|por año|este verano|{el,en} verano|{a,per} year|fecha de publicación|el mundo|todo el mundo|toda la lista
  {no tengo,tengo,} ni idea|tom{ar,é,ado} posesión|{se me,} acaba el tiempo|{un,algún,mucho,poco de,hace} tiempo|por fin|por cierto
  {unos,muchos,varios,un par de} años|hace poco|de nuevo|otra vez|a lo mejor|tal vez|en principio|en concreto|en realidad|la verdad
  por casualidad|lo antes posible|cuanto antes|sobre todo|nada más|{algo,alguno,alguna} más|no estoy al día
  {soy,es} nuev{o,a}|primera vez|mi {primer,próximo,siguiente} {destino,puesto}|a {mi,nuestro} alcance|para mi {perfil,categoría}
  no {me aclaro,lo encuentro,lo sé,recuerdo,me acuerdo,conozco}|no {idea,clue}|not know|by {any chance,the way}|a {bit,while}
  {a few,some,many} years|my {first,next} {post,posting}|first time|{m,am} new|tired of|fed up|find out|look up
  good {morning,afternoon,evening}|thank you|in advance|{a,per,each} month|in total
  {,more} {information,info,details} {on,about}|not sure|let me know|how {many,much,about}|the world
  my {wife,husband,partner,family}|{foreign,civil} service|out there`;

const WORDS = `
  hey oye mira perdona perdone perdón disculpa disculpe saludos muchas mil porfa porfavor favor pf vale pues entonces
  bien ok q k xq pa ay tb sí si ya aún todavía también además igual igualmente así aquí acá tan tanto muy bastante algo
  cuánto cuánta cuántos cuántas adónde cual porque aunque mientras acerca respecto
  este esto ese esa eso esos esas aquel ello él ella nos te tu tus usted ustedes nosotros nosotras nuestro nuestra mí conmigo
  uno cualquier cualquiera ningún ninguna ninguno varios varias únicamente solamente sólo exactamente
  concretamente preferiblemente preferentemente especialmente realmente simplemente
  ser sería serían siendo sido somos eres era fue fueron estar estoy estamos estás estaba estaría estado haber he has ha hemos han
  había habría hubo hayan habido tener tenemos tienes tenéis tenía tendría tenga tengan teniendo llevo llevamos
  quería querría queremos quiere quieren quisiéramos gustaría gusta gustan encantaría encanta apetece apetecería deseo desearía
  interesa interesan interesaría interesado interesada interesados prefiero preferiría preferimos necesito necesitaría necesitamos
  buscando buscamos busca buscaba encontrar mirar mirando pensando pienso pensamos planteando planteo valorando considerando
  saber sabes sabéis sabe sabrías conocer conoces consultar comprobar preguntar pregunta duda consulta curiosidad ayuda ayudar
  ayudarme ayudas ayúdame puedes puede pueden podéis podría podrías podríais podrían podemos pueda posible
  decir decirme dices dígame di dar darme das dan da indicar indicarme indícame indica enseñar enseñarme enséñame enseñas
  mostrar mostrarme muestras listar lístame pasar pasarme pásame pasas sacar sácame búscame buscarme cuéntame háblame
  explícame informarme infórmame calcula calcúlame calcular calcularme estimar estimación compara comparar compárame comparado
  comparada comparación dice pone resumen resume
  voy vamos va van iría vaya fuese salir pedir pido solicitar solicitarlo solicitarla presentar presentarme presentación
  solicitud solicitudes instancia instancias optar acceder concursar participar apuntarme echar conseguir obtener ocupar cubrir
  ofrece ofrecen ofrecéis aparece aparecen figura figuran consta constan sale salen queda quedan quedado quedaron quedó
  sigue siguen encuentra encuentran corresponde corresponden encaja encajan adscritos adscritas adscrito admiten admite
  aptos aptas ubicados ubicadas situados situadas incluye incluyen cuenta dispone hace hacen hecho
  dieron dado dio llevó cubre provisión sistema procedimiento vía
  actual actuales existentes consolidado consolidada antigüedad age muface aprobé acabo aprobar
  alguien persona caso tipo tipos cosa cosas vez número cantidad importe cuantía
  mensual mensuales anual anuales dinero euros total país países ciudad ciudades zona región área continente sitio sitios lugar lugares
  español española españoles españolas fecha código referencia datos detalle detalles ficha plataforma app
  harto harta cansado cansada ilusión ganas idea verdad cierto vistazo ojo ojeada
  ranking clasificación relación tabla orden panorama
  situación tema asunto cuestión respuesta noticia noticias interés perfil posibilidad alternativas ejemplo ejemplos
  estimado estimados estimada señores saludo abrazo cordial atentamente amable agradecido agradecida encantado genial perfecto
  estupendo guay vaya venga anda ah eh uf jaja claro obviamente básicamente sinceramente finalmente quizá quizás ojalá acaso
  rápido rápidamente breve exacto exacta concreto concreta
  aproximado aproximada completa completo entera entero posibles totales tantos unas
  dicho dijo dijeron dicen digo digas dirías oído oí leído leí visto vi veo ve vemos viendo sé sepa sabía sabido supongo entiendo
  creo parece parecen quiera quisiese pudiera pudieras pudiese podido tuviera tuviese tuve hubiera estuviera haría hago haces
  encuentro encuentras cuentas muestre muestran asciende ascienden supone suponen sirve sirven viene vienen pida pidiendo
  trying try tried heard told think thought believe guess curiosity true idea ideas overview summary
  ranking sort order ordered anywhere everywhere somewhere worldwide ever actually basically honestly finally
  quick quickly exact approximate full complete whole possible kindly appreciate appreciated grateful great cool
  sorry excuse dear regards question questions query example examples keen eager hope hoped plan plans planned decided
  consider explore exploring browse checking finding found seen read saw asking ask answer explain share provide
  display showing needed needs wanting loved prefer preferably ideally suit suits match matches matching fits covering cover
  includes include including comes come goes gets gives mention mentions mentioning involving concerning related
  hi hello thanks cheers okay so well just also too still yet already really very quite maybe perhaps exactly
  m s d ve ll re you your me our they their he she his her its this these those them one ones something anything
  if expect expecting yearly annual how whether because about into within across regarding per like such here
  been being had having did doing can could would will should might get got getting give tell see know need wanted wants wish
  love hoping hope thinking considering planning interested wondering wonder curious look search searching seeking help check
  apply applying application applications submit take calculate estimate compare compared say says going went
  exist exists offered listed located based suitable eligible qualify fit remain remaining
  current existing overseas country countries city cities place places region area number amount monthly money kind type
  someone person official officer seniority date code reference details
  piden pide exigen exige necesaria necesario estaban hubiese tendrían tengáis dirigidos dirigidas presentarse irse mío
  nowadays interest pick choose elegir escoger vendría cuyo cuya cuyos cuyas whose staff jubilo pertenezco pertenecen pertenece inclusive cubren sube belong
  everything mándame temporada etapa aventura vida life living`;

/**
 * Harmless in a remark ("un compañero me lo ha dicho"), but beside a condition they change what is asked ("puestos
 * cubiertos", "casi 900 euros"). They pass only in a clause that asks for nothing.
 */
export const SMALL_TALK = `
  hacia dentro tras según demás misma mismos cada aproximadamente aprox casi apenas siempre luego después incluso encima tampoco justo
  cubierto cubiertos cubiertas familia gente experiencia cambio distintos distintas diferentes pocos muchos recién veces rumor rumores
  amigo amiga colega compañero compañera compañeros oposición frente casado casada soltero soltera
  around roughly approximately different filled left each every friend colleague rumour married single times always`
  .trim()
  .replace(/\s+/g, "|")
  .concat("|{en,de,a,in} madrid|en españa|in spain");

/** Regular verbs of asking, wishing and telling. */
const VERBS = `
  buscar mirar preguntar consultar comentar interesar gustar encantar necesitar desear plantear valorar considerar pensar
  preparar ayudar indicar enseñar informar explicar detallar enumerar listar ordenar filtrar comparar calcular estimar revisar verificar
  confirmar averiguar enterar orientar facilitar proporcionar enviar pasar echar acabar llevar intentar dudar animar
  solicitar presentar optar concursar participar apuntar aspirar encajar figurar constar localizar esperar imaginar soñar
  agradecer apetecer pretender deber ofrecer corresponder responder existir decidir permitir admitir resumir añadir`;
/** The future is left out: a question about what will happen has no answer here. */
const ENDINGS = {
  ar: "ar o as a amos áis an e es en é aste ó aron aba abas ábamos aban aría arías aríamos arían ado ando arme arte arnos ame anos",
  er: "er o es e emos éis en a í ió ieron ía ías ían ería erías eríamos erían ido iendo erme",
  ir: "ir o es e imos en a í ió ieron ía ían iría irías irían ido iendo irme eme",
};

export const VERB_FORMS = VERBS.trim()
  .split(/\s+/)
  .flatMap((verb) =>
    ENDINGS[verb.slice(-2) as keyof typeof ENDINGS].split(" ").map((ending) => verb.slice(0, -2) + ending),
  );

export const CHAT = [PHRASES, ...WORDS.trim().split(/\s+/)].join("\n");

/** Everyday words that are one slip away from a word of ours, and are no slip. */
export const EVERYDAY_WORDS =
  `playa clima médico medicina seguro seguridad colegio comercio cocina comida concierto
  cultura carrera consumo visitar visita viaje viajar turista piscina partido cuarto portero cantante contrato
  sanitario guerra centro perro visas beach school safety secure police polite salad plant`.split(/\s+/);

/** Posts that people know by name. Where the data has none, the answer is that there is none. */
export const POST_NAMES =
  `cónsul vicecónsul canciller embajador agregado consejero secretario ministro director subdirector
  coordinador delegado inspector interventor abogado magistrado analista traductor intérprete cajero contable archivero
  informático auxiliar administrativo ordenanza conductor asesor`.split(/\s+/);
