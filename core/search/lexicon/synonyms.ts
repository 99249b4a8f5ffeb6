/**
 * What people in Portugal say, against what product names say. "a = b" are two names for one thing. "a, b > c, d" says that
 * whoever asks for a or b is also served by c or d, and not the other way round. A product has a phrase when it has all
 * of its words, in any order, and none of those marked with a minus.
 */
export const SYNONYM_RULES: Record<string, string> = {
  anyAisle: `
    light = ligeiro = ligeira
    light > magro, magra, zero, sem açúcar
    magro, magra > light, sem gordura
    zero = sem açúcar
    0 > zero
    dieta, diet > light, zero, sem açúcar
    criança = infantil = júnior
    bebé > infantil
    vegan = vegetariano = vegetariana = veggie
    vegan, vegetariano, vegetariana > vegetal
    pó = moído = moída
    picante > piri piri, hot
    menta = hortelã = mentol
    conserva > lata
    sem caroço = descaroçado = descaroçada
    torrado = tostado
    salgado, salgada > sal
    aço = inox
    seco, seca > desidratado, desidratada, folha especiaria
    grade > pack
    laminado, laminada > fatiado
    fatiado > laminado, laminada`,

  // Makers name their variants in English, and each retailer translates some.
  englishOnLabels: `
    white = branco
    black = preto
    dark = preto
    red = vermelho
    green = verde
    blue = azul
    pink = rosa
    gold = ouro
    lemon > limão
    lime > lima
    orange > laranja
    strawberry > morango
    raspberry > framboesa
    peach > pêssego
    apple > maçã
    mango > manga
    coconut > coco
    almond > amêndoa
    hazelnut > avelã
    peanut > amendoim
    honey > mel
    milk > leite
    cheese > queijo
    chicken > frango
    cream > creme
    oil > óleo
    cocoa = cacau
    vanilla = baunilha
    caramel = caramelo
    mint = menta
    citrus = citrinos
    lavender = lavanda = alfazema
    pine = pinho
    cotton = algodão
    ocean = oceano
    argan = argão
    fresh = frescura
    soft = suave
    strong = forte
    classic = clássico = clássica
    intense = intenso
    double = duplo = dupla
    triple = triplo = tripla
    action = ação
    active = ativo
    power = poder
    protect = protection = proteção
    repair = reparador = reparação
    care = cuidado
    whitening = branqueador = branqueadora = branqueamento
    branqueador, branqueadora > white
    curls = caracóis
    day = dia
    night = noite`,

  fruitAndVegetables: `
    ananás = abacaxi
    tangerina = clementina = mandarina
    alperce = damasco
    papaia = mamão
    dióspiro = caqui
    melão pele de sapo > melão verde
    hortaliça, verdura, vegetais > legume
    repolho > couve coração, couve lombarda, couve branca
    lombardo, lombarda, couve lombardo > couve lombarda, couve lombardo
    couve galega, couve para caldo verde > caldo verde
    penca, couve tronchuda > couve portuguesa
    alho porro, alho poró > alho francês
    cebolinha > cebola
    vagens > feijão verde
    tomate cereja = tomate cherry
    tomate chucha = tomate alongado
    tomate cacho = tomate rama
    champignon > cogumelo
    aipim, macaxeira > mandioca
    salsão > aipo
    chili > malagueta
    salada pronta, salada embalada, salada lavada > salada
    ervas aromáticas, cheiros > erva
    legumes para sopa > preparado sopa, mistura sopa
    macedónia = mistura de legumes = jardineira de legumes
    frutos vermelhos = frutos silvestres = frutos do bosque
    frutos secos > amêndoa, noz, caju, avelã, amendoim, pistácio, pinhão, cocktail frutos secos
    passas = sultanas = uva passa
    pevides > sementes de abóbora
    pipas > sementes de girassol
    alcagoitas > amendoim
    caju > castanha de caju
    gergelim > sésamo`,

  meat: `
    vaca = bovino = novilho
    vaca > vitela, vitelão
    vitela = vitelão
    porco = suíno
    borrego = cordeiro = anho
    galinha > frango
    frango > franguito
    frango de churrasco > frango assado
    febras = fêveras = bifanas
    bife > bifinho, escalope
    lombo > lombinho
    coxa = coxinha = perninha
    perna de frango > coxa de frango, perninha de frango
    coxa de frango > perna de frango, perninha de frango, coxinha de frango
    asa = asinha
    entrecosto = costelinha
    carne moída, picado > carne picada
    carne picada > preparado de carne picada, picado de carne
    carne para guisar > carne para estufar, jardineira
    panado = panadinho
    panados > bife panado, bifinho panado, escalope panado
    toucinho fumado, panceta > bacon
    bacon > tiras de bacon
    chouriço = chouriça
    paio = painho = paiola
    fiambre de porco > fiambre da perna, fiambre da pá
    fiambre de peru > peito de peru charcutaria
    fiambre de frango > peito de frango charcutaria
    fiambre de aves > fiambre de peru, fiambre de frango
    salsichas de cachorro > salsichas hot dog, salsichas frankfurt`,

  fish: `
    gambas > camarão, gambão
    camarão > gamba, gambão
    douradinhos, palitos de peixe, barrinhas de peixe > douradinhos, barrinhas de pescada, barrinhas de peixe, barritas de pescada
    delícias do mar = surimi = palitos do mar
    bacalhau desfiado = migas de bacalhau
    bacalhau seco, bacalhau salgado > bacalhau graúdo, bacalhau crescido, bacalhau especial, bacalhau corrente
    bacalhau demolhado > bacalhau congelado
    peixe vermelho > red fish, cantarilho
    calamares > lulas, argolas de lula, argolas de pota
    jaquinzinhos > carapau pequeno
    sardinha > petinga
    anchova = biqueirão
    atum em água > atum natural`,

  dairy: `
    leite gordo = leite inteiro
    leite normal > leite meio gordo
    leite do dia = leite fresco = leite pasteurizado
    leite com chocolate = leite achocolatado
    leite vegetal, bebida vegetal > bebida vegetal, bebida de soja, bebida de aveia, bebida de amêndoa, bebida de arroz
    leite de soja > bebida de soja
    leite de aveia > bebida de aveia
    leite de amêndoa > bebida de amêndoa
    leite de arroz > bebida de arroz
    leite moça > leite condensado
    margarina, manteiga vegetal > margarina, creme vegetal -garrafa, creme para barrar vegetal
    creme de leite > natas
    natas de soja, natas vegetais > natas de soja, creme culinário de soja, creme de soja garrafa
    cozinhar = culinária = culinário
    natas batidas, natas em spray > chantilly
    iogurte de beber, iogurte bebível > iogurte líquido
    iogurte sólido > iogurte -líquido
    iogurte de soja, iogurte vegetal > iogurte de soja, yofu, alternativa a iogurte, vegegurte
    kefir > iogurte kefir, leite fermentado kefir, bebida kefir
    queijo creme = queijo para barrar
    queijo da ilha > queijo são jorge
    queijo da serra > queijo serra da estrela, queijo de ovelha amanteigado
    queijo em triângulos > queijo fundido
    queijo de bola > queijo flamengo
    parmesão > grana padano
    ovos caseiros, ovos do campo > ovos ar livre, ovos campo
    ovos de galinha, gemas, gemas de ovo, claras > ovos
    ovos grandes > ovos l, ovos xl
    ovos médios > ovos m`,

  bakery: `
    carcaça, papo seco, molete, pãozinho, pãezinhos > carcaça, papo seco, pão bijou, bola de pão
    pão de sandes, pão para torradas, pão para tostas > pão de forma
    pãozinho, pãezinhos > pão
    pão fatiado > pão de forma
    pão de cachorro = pão hot dog
    pão escuro > pão integral, pão de centeio
    pão de cereais > pão multicereais
    pão de milho > broa
    côdea = crosta
    baguete = cacete
    wrap = tortilha
    pastel de belém > pastel de nata
    queque = muffin
    torradas > tostas
    farinha de rosca > pão ralado
    gressinos = grissini = palitos de pão`,

  larder: `
    óleo de fritar, óleo de cozinha, óleo de cozinhar, óleo vegetal > óleo alimentar, óleo de girassol
    laços = lacinhos = farfalle
    espirais = fusilli
    macarrão > macarronete, penne
    cotovelos = cotovelinhos
    talharim = tagliatelle
    massinha, massa para sopa, massa para canja > massa pevide, massa estrelinhas, massa letras, massa cotovelinhos
    massa chinesa, massa instantânea, miojo, ramen > noodles
    placas de lasanha, folhas de lasanha > massa lasanha
    tortellini > massa tortellini
    ravioli > massa ravioli
    nhoque > massa nhoque
    noodles > massa noodles
    massa fresca, massa recheada > tortellini, ravioli
    base de pizza = massa de pizza
    massa para tarte > massa quebrada, massa areada
    arroz para risoto > arroz arbóreo, arroz arborio
    farinha sem fermento > farinha de trigo -fermento
    maizena, farinha maizena > amido de milho, farinha maizena, amido maizena
    amido de milho > farinha maizena, farinha amido de milho
    fermento de padeiro = levedura de padeiro
    essência = extrato = aroma
    polvilho > fécula de mandioca
    açúcar mascavado = açúcar mascavo = açúcar moreno = açúcar castanho
    açúcar de confeiteiro, açúcar glacê > açúcar em pó
    adoçante = edulcorante
    stevia, sacarina > adoçante stevia, adoçante sacarina
    feijão fradinho > feijão frade
    grão de bico > grão -soja -café
    gravanço > grão de bico
    milho doce > milho conserva
    polpa de tomate > passata, tomate em polpa
    calda de tomate > polpa de tomate
    extrato de tomate = concentrado de tomate = tomate concentrado
    colorau = pimentão doce = paprika
    açafrão das índias = curcuma
    piri piri > molho piri piri
    molho branco > béchamel
    molho inglês = molho worcestershire
    shoyu > molho de soja
    cubos de caldo > caldo
    cubo knorr > caldo knorr
    sal fino = sal de mesa = sal refinado
    sal de cozinha > sal grosso, sal marinho
    picles > pickles
    pickles > cornichons
    patê > pasta de atum, pasta de sardinha, pasta de fígado
    pasta de atum > patê de atum
    pasta de sardinha > patê de sardinha
    puré instantâneo, batata em flocos > puré de batata
    sopa > canja, creme de legumes, creme de cenoura, creme de marisco, creme de cogumelos, creme de abóbora, creme de espargos, creme de ervilhas, creme de espinafres, creme de galinha, creme de tomate, creme de alho francês, creme de camarão`,

  breakfastAndSweets: `
    compota, geleia > doce, compota
    doce > compota
    nutella > creme nutella
    chocolate para barrar, creme de chocolate > creme de barrar chocolate, creme de barrar cacau, creme de barrar avelã, creme nutella
    manteiga de amendoim = pasta de amendoim = creme de amendoim
    cereais de pequeno almoço > cereais
    flocos de milho = corn flakes
    corn flakes > cereais de milho
    cereais > flocos de milho, corn flakes, flocos de aveia
    flocos de aveia > aveia
    papas de aveia > flocos de aveia
    barra = barrita = barrinha
    biscoito > bolacha
    bolachas de água e sal, água e sal > bolachas de água e sal, bolachas cream cracker, bolachas water
    bolachas de arroz, galetes de arroz, tortitas de arroz > tortitas de arroz, galetes de arroz
    bolachas de milho, galetes de milho, tortitas de milho > tortitas de milho, galetes de milho
    recheado, recheada > recheio
    palitos la reine = palitos de champanhe = biscoitos champanhe
    chocolate preto, chocolate amargo > chocolate preto, chocolate dark, chocolate noir, chocolate cacau -leite -branco -pó
    chocolate > tablete, bombons
    tablete de chocolate, barra de chocolate > tablete, chocolate -snack -bombons
    chocolate em pó > achocolatado, cacau em pó
    pastilha elástica, chiclete, chicla, goma de mascar > pastilha
    rebuçado > drops
    chupa chupa, pirulito > chupa
    sorvete = sorbet
    sorvete, picolé > gelado
    gelado > sorvete, sorbet, gelato
    batatas de pacote, batatas fritas de pacote, chips > batatas fritas
    aperitivos > snack aperitivo
    salgadinhos > aperitivo, snack, rissóis, croquetes
    bolinhos de bacalhau = pastéis de bacalhau
    xarope de ácer = maple syrup`,

  coffeeAndTea: `
    café moído, café em pó > café moído, café moagem
    café instantâneo > café solúvel
    café sem cafeína > descafeinado
    bica > café expresso
    cápsulas > café cápsulas
    nespresso > cápsulas nespresso, café nespresso
    café > cápsulas café, cápsulas expresso, cápsulas intensidade
    cevada > bebida de cevada, mistura solúvel, bebida de cereais -garrafa
    chá > infusão, tisana -garrafa
    saquetas de chá, chá em saquetas > chá, infusão
    infusão, tisana > infusão, tisana, chá
    cidreira, erva cidreira > infusão cidreira, chá cidreira
    camomila > infusão camomila, chá camomila
    tília > infusão tília, chá tília`,

  drinks: `
    água sem gás, água lisa, água natural, água mineral > água sem gás, água -gás -gaseificada -gasocarbónica -sabor
    água com gás = água gaseificada = água gasocarbónica
    água com bolhas, água com picos > água com gás
    água com sabor, água de sabores > água aromatizada, água limão, água frutos
    pedras > água pedras, pedras salgadas
    tónica > água tónica
    suco > sumo, néctar
    sumo > néctar
    chá gelado, chá frio > ice tea
    ice tea > refrigerante chá, refrigerante tea, refrigerante nestea
    cola > refrigerante cola, refrigerante coca cola, refrigerante pepsi
    laranjada > refrigerante de laranja
    gasosa > refrigerante lima limão
    energético > bebida energética
    isotónico > bebida isotónica
    groselha > xarope de groselha, concentrado de groselha
    jola, bejeca, imperial > cerveja
    minis > cerveja mini
    cerveja com álcool, cerveja normal > cerveja -sem álcool
    cerveja preta > cerveja stout
    champanhe > espumante
    espumante > vinho espumante, champanhe, prosecco, cava
    porto > vinho do porto
    moscatel > vinho moscatel -branco -tinto -rosé, aperitivo moscatel
    vinho de pacote, vinho de caixa > vinho box
    ginjinha = ginja
    amêndoa amarga > licor de amêndoa amarga
    bagaço = bagaceira
    vermute > martini -espumante -cocktail
    bruto = brut
    cidra > sidra`,

  cleaning: `
    detergente da loiça, lava loiça, sabão da loiça > detergente loiça, lava loiça
    líquido da loiça, detergente da loiça à mão > detergente loiça -máquina, lava loiça -máquina
    pastilhas da loiça, pastilhas da máquina, pastilhas da máquina da loiça, cápsulas da loiça, cápsulas da máquina da loiça > pastilhas loiça, detergente máquina loiça -gel -líquido -pó
    detergente da máquina da loiça, detergente da máquina de lavar loiça > detergente máquina loiça, pastilhas loiça
    detergente da máquina da roupa, detergente da máquina de lavar roupa > detergente roupa -manual
    lavar loiça > loiça
    lavar roupa > roupa
    pastilhas da máquina de lavar loiça > pastilhas loiça, detergente máquina loiça -gel -líquido -pó
    sabão da roupa, sabão para a máquina > detergente roupa
    sabão em pó, pó da roupa, pó para a máquina > detergente roupa pó
    cápsulas da roupa > detergente roupa cápsulas, detergente roupa pods, detergente roupa discs
    amaciador do cabelo > condicionador
    amaciador da roupa > amaciador concentrado
    suavizante > amaciador
    secante > abrilhantador
    água sanitária, cloro > lixívia
    tira nódoas = tira manchas
    tira gorduras = desengordurante = spray desengordurante
    anticalcário = descalcificante = tira calcário
    anticalcário > gel calcário -sanitário, pó calcário, pastilhas calcário, spray calcário
    detergente do chão, limpa chão, lava chão, produto para o chão > lava tudo, detergente chão, limpa chão
    detergente dos vidros, produto para os vidros > limpa vidros
    casa de banho = wc
    sanita > wc, sanitário
    limpa casa de banho, detergente da casa de banho > spray casa de banho -ambientador, spray wc -ambientador, limpeza casa de banho
    limpa sanitas, detergente da sanita > gel sanitário, abrasivo sanitário, gel wc
    pastilhas da sanita > bloco sanitário
    desentope canos > desentupidor
    esponja da loiça, esfregão da loiça > esfregão, esponja loiça
    esponja > esfregão
    esfregão > esponja esfregão
    palha de aço > esfregão aço, esfregão inox
    piaçaba = piassaba = escova de sanita
    purificador do ar, cheirinho > ambientador
    mata moscas, mata mosquitos, mata insetos, mata melgas > inseticida
    mata baratas > inseticida baratas, inseticida rastejantes
    mata formigas > inseticida formigas, inseticida rastejantes
    naftalina, anti traças > anti traças, inseticida traças, gancho traças
    graxa > creme calçado`,

  household: `
    papel de cozinha = rolo de cozinha
    papel absorvente, papel toalha > rolo de cozinha, papel de cozinha
    papel de casa de banho, papel wc, rolo de papel higiénico > papel higiénico
    papel de alumínio, papel de prata, folha de alumínio, prata, alumínio > papel de alumínio, folha de alumínio, rolo de alumínio
    papel aderente, papel filme, filme plástico, película transparente, celofane > película aderente
    papel de forno, papel manteiga > papel vegetal
    lenços de papel, lenços de assoar, kleenex > lenços
    guardanapos de papel > guardanapos
    sacos de congelar = sacos para congelados = sacos de congelação
    tupperware, taparuere > caixa hermética, caixa de conservação, caixa para alimentos
    bateria > pilha
    pilhas palito > pilhas aaa
    caneta = esferográfica
    fita cola = fita adesiva
    afia, aguça > apara lápis
    papel de impressora, folhas a4 > papel a4, papel de cópia, resma`,

  personalCare: `
    head & shoulders = h&s
    pasta de dentes = dentífrico = pasta dentífrica
    creme dental > pasta de dentes, dentífrico, pasta dentífrica
    elixir bucal, colutório, enxaguante > elixir
    fio dental = fita dentária
    gel de banho = gel de duche
    sabão das mãos, sabonete das mãos, gel das mãos, sabão líquido > sabonete líquido
    sabão > sabonete
    antitranspirante > desodorizante
    roll on > desodorizante roll on
    creme de corpo, hidratante de corpo, loção de corpo, leite de corpo > creme de corpo, loção de corpo, leite de corpo
    hidratante > creme hidratante, loção hidratante
    creme solar, bronzeador, filtro solar > protetor solar
    protetor solar > leite solar, spray solar, creme solar, loção solar
    after sun = pós solar
    batom do cieiro, bálsamo dos lábios > batom
    tinta do cabelo, pintar o cabelo > coloração
    lâmina de barbear > lâmina -depilatória -depilação, máquina de barbear, recarga de barbear
    gillette > lâmina gillette, máquina gillette, recarga gillette
    barba = barbear
    oleoso, oleosa > oleosidade
    rímel > máscara de pestanas
    creme de barbear > espuma de barbear, gel de barbear
    bandas de cera = bandas depilatórias
    cera de depilar, cera depilatória > cera depilatória, bandas de cera, bandas depilatórias
    perfume > eau de toilette, eau de parfum, água de colónia
    colónia > água de colónia, eau de cologne
    absorventes, pensos da menstruação, pensos do período > pensos higiénicos
    pensos diários = protege slip = pensinhos
    pensos rápidos, band aid, curativo, pensos para feridas > pensos rápidos, pensos socorros, pensos adesivos
    cotonetes = bastonetes
    discos de algodão = discos desmaquilhantes
    acetona = removedor de verniz = tira verniz
    álcool gel, desinfetante das mãos > gel desinfetante, gel higienizante, álcool gel
    camisinha > preservativo`,

  baby: `
    leite de bebé, leite de fórmula, leite adaptado, fórmula > leite lactentes, leite de transição, leite de crescimento, leite infantil
    papa > farinha láctea, farinha não láctea
    papa de bebé > papa -aveia, papa infantil, farinha láctea, farinha não láctea
    boião de fruta, fruta de bebé, saqueta de fruta, fruta de beber > boião de fruta, bolsa de fruta, puré de fruta, saqueta de fruta
    chucha > chupeta
    mamadeira > biberão
    lenços húmidos > toalhitas
    creme da fralda, creme para assaduras, pomada da fralda > creme muda fralda, pomada fralda, pasta de água`,

  pets: `
    comida > ração, alimento
    ração > comida, alimento cão, alimento gato
    ração seca, comida seca > ração -húmida, comida seca, alimento seco
    saqueta > húmida cão, húmida gato
    cadela > cão
    gata > gato
    cachorro > cão júnior, hot dog
    gatinho > gato júnior
    croquetes de cão > ração seca cão, alimento seco cão
    croquetes de gato > ração seca gato, alimento seco gato
    patê de gato, latas de gato, saquetas de gato > ração húmida gato, alimento húmido gato, comida húmida gato
    patê de cão, latas de cão, saquetas de cão > ração húmida cão, alimento húmido cão, comida húmida cão
    biscoitos de cão, guloseimas de cão > snack cão
    biscoitos de gato, guloseimas de gato > snack gato
    areia de gato > absorvente gato, sílica gato, litter`,
};

/**
 * Brands that people use for the thing itself. The phrases serve in a shop that does not sell the brand, and the first
 * says what a product is when its name has only the brand: "Magnum Amêndoas".
 */
export const STAND_INS = `
  coca cola, pepsi > refrigerante cola
  fanta, sumol > refrigerante
  nestea > ice tea
  sprite > refrigerante lima limão
  compal > néctar, sumo
  nutella > creme de avelã
  nesquik > achocolatado
  chocapic > cereais de chocolate
  estrelitas, cheerios > cereais
  magnum, cornetto, calippo, solero, viennetta, perna de pau > gelado
  pringles, ruffles, lay's > batatas fritas
  actimel, danacol > iogurte líquido
  activia, danonino > iogurte
  oreo, filipinos > bolachas
  milka, toblerone, kit kat, m&m's > chocolate
  martini > vermute
  cerelac > papa láctea, farinha láctea
  philadelphia > queijo creme
  nestum > papa
  fairy > detergente da loiça
  gillette > lâmina de barbear, máquina de barbear
  dodot > fraldas, toalhitas`;
