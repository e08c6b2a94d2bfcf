// Written by bench/scorecard/training/main.ts from the Webis Clickbait Corpus 2017
// (Potthast et al.) and Stop Clickbait (Chakraborty et al.). Credits are in docs/scorecard.md.
export const BASE_POINTS = -10;

export const FEATURE_POINTS = `
!=6 !_^=1 "=1 "_in=7 #=1 ###=-4 ###_years=1 #_#=-4 #_###=-2 #_%=-6 #_best=1 #_countries=-2
#_jobs=-1 #_on=-1 #_pictures=1 #_times=1 #_year=-3 #_years=-4 %=-2 -ed=-1 -est=1 -ing=1 -ly=2 -s=-5
-tion=-3 :=-3 :_"=-8 :_^=4 :_his=1 :_i=-1 :_the=1 ?=4 ^_#=20 ^_###=-1 ^_a=4 ^_apple=1 ^_chris=3
^_could=1 ^_donald=1 ^_flash=1 ^_he=1 ^_he's=1 ^_here=3 ^_here's=1 ^_heres=2 ^_hot=1 ^_how=3 ^_i=1
^_if=1 ^_in=-1 ^_inside=1 ^_obama=-2 ^_on=-2 ^_people=2 ^_someone=3 ^_the=8 ^_these=2 ^_think=1
^_this=9 ^_top=3 ^_trump=-3 ^_u=-1 ^_united=-1 ^_video=2 ^_we=6 ^_what=4 ^_what's=3 ^_when=1
^_which=5 ^_who=2 ^_why=8 ^_your=2 a=1 a_great=1 a_new=-2 a_sex=1 a_single=1 a_year=2 about=2
according=1 according_to=1 actually=3 advice=4 after=-3 after_the=1 ahead=-1 aid=-1 airline=-1
all=2 along=-1 always=4 amazon=-1 america's=2 americans=1 amid=-2 an=3 and=1 and_people=1
announces=-1 another=1 anthony=1 are=2 are_#=3 as=-1 as_the=4 at=-5 at_bakery=-1 at_the=1 attack=-8
australia=-3 australian=-4 back=-5 bakery=-1 bakery_^=-1 ban=-5 bank=-3 based=1 based_on=3
battle=-1 be=2 be_the=-1 beauty=1 because=-2 been=-3 before=-1 behind=2 being=4 best=3 biggest=3
bizarre=3 books=1 border=-3 born=-3 breaks=1 brother=-1 but=-1 buys=-1 by=-3 california=-1 came=4
camera=4 can=-1 card=-3 care=-2 cars=-1 cash=1 caught_on=2 celebrity=4 change=-1 character=3
charged=-3 chief=-1 children=2 chris=9 city=-4 claims=-1 climate=-1 close=-1 comeback_^=2 comes=6
comments=-1 could=1 could_be=-2 countries=-3 country=-2 couples=1 court=-5 crash=-4 created=1
credit_card=-2 cut=-2 cuts=-1 dad=4 days=1 dead=-3 deadly=-1 deal=-5 delayed=-1 did=6 die=-1
dies=-6 dishes=1 divers=1 doing=-1 don't=1 donald=2 donald_trump=2 down=-4 down_^=-1 dress=1 eat=3
economy=-2 end_of=1 eu=-1 european=-1 eve=3 ever=2 everyone=8 everything=3 executive=-2 expected=-1
experienced=1 experiences=-1 facebook=4 family=-1 fans=1 finds=-3 first=-1 flight=-3 foods=1
footage=1 football=4 for=-1 for_#=-1 for_the=1 former=-1 found=1 france=-1 friend=1 funds=-2
game=-2 gas=-1 get=2 gets=-4 girl=-4 gives=-1 going=1 good=5 gop=-3 got_a=2 great=2 green=-1
growth=-1 guess=5 guide=5 guide_to=4 guy=2 hacks=1 had=1 happen=1 happened=8 happening=3 hard=-1
harry=3 has=-1 has_a=1 have=2 he=3 he's=2 he_did=1 heading_for=1 health_care=-2 hearing=-1 hedge=-2
her=5 here=1 here's=12 here's_the=-1 here_are=4 heres=10 hero=4 high=1 hilarious=5 hilariously=4
his=-2 hits=-4 holiday=-4 home=-2 hospital=-1 hot=1 hottest=2 how=8 how_the=5 how_to=7 i=2 ice=-2
if=-1 if_you=-3 in=-4 in_###=4 in_a=2 in_his=3 in_the=3 in_tweet=1 in_your=-4 incident=1
incredible=6 injured=-3 inside=5 instagram=4 iphone=1 iraq=-1 is=-3 is_a=2 is_the=-2 isis=-2 it_^=2
its=-7 jobs_lost=-1 john=3 judge=-2 just=5 just_#=3 k=-1 katy=1 katy_perry=6 keep=-1 key=3
killing=-1 kills=-1 know_about=-7 korea=-2 later=-1 lawmakers=-1 lead=-2 league=-6 learned=1
leaving=-1 life=2 light=3 like_a=2 line=-2 literally=4 living=2 long:=-3 look=1 looking=2 lose=-1
lost_at=-1 lot=1 love=3 make=1 make_you=1 makeup=1 man=-3 marijuana=-1 market=-3 markets=-2 match=2
may_be=-2 mcdonald's=1 media=-2 meme=-2 merriam=1 merriam_webster=1 message=1 michael=1 mike=-3
military=-1 million=-2 minaj=1 minister=-2 minute=1 moments=2 more=-1 most=3 most_powerful=1
mother=2 move=-3 much=7 muslim=-1 my=6 n=-1 names:1=-5 names:2=-6 names:3=-9 names:4=-11
names:all=10 nation=-2 need=2 netflix=2 never=1 new=-2 new_"=2 new_year's=2 news=-1 nicki_minaj=1
night's=1 north=-3 now_^=4 obsessed=2 of=-3 of_$=2 of_a=-3 of_her=1 of_the=3 oh=4 oil=-1 on=-2
on_^=-1 on_facebook=4 on_the=-5 one=2 one_^=2 only=2 opens=-1 or=5 our=2 our_final=4 out=1 over=-1
over_by=1 over_the=1 past=-3 patriots=2 people=5 people_who=1 per=-2 perfect=2 perry=4
photography=1 photography_^=1 photos=7 physically=-1 pick=-2 pictures=1 places=6 plans=-2
players_at=2 police=-8 pop=1 pop_culture=1 possible=3 posts=-2 pot=1 potential=-3 power=-3
power_^=-3 powerful=4 president=-2 president_obama=1 problem=3 professor=1 protest=-2 proves=1
put=5 questions=7 raises=-1 raped=1 recipes=1 record=-2 report=-4 reportedly=-5 rescued=-2
response=1 retirement=3 return=-1 revealed=-1 rip=1 rock=2 roman=1 runs=-1 russian=-1 s=-3 saving=2
say_^=-1 says=-11 scientists=-3 seat=-1 secretary=-1 security=-2 seen=-2 selena=1 senator=2 sent=2
serious=1 service=-1 set=-4 she=3 shocking=5 shot=-1 should=-1 sign=-2 simple=1 since=-1 single=2
so=4 some=5 someone=2 something=8 south=-1 spent=2 start=-1 state=-4 statement=-2 stop=-1 store=5
strike=-4 stunning=2 successful=2 such=5 surprising=3 swift=1 t=-2 taking=-4 talking_about=1
talks=-2 target=3 tax=-4 taylor=2 taylor_swift=2 tbh=4 tbh_^=4 team=-6 tears=1 technology=4 term=-1
terrifying=1 texas=-2 that=2 that_are=2 thats=2 the=3 the_#=4 the_best=4 the_first=1 the_most=3
the_new=3 the_one=1 the_perfect=2 the_streets=2 the_super=2 the_white=1 the_world=3 their=-1
themselves=1 theory=2 there=3 there_^=1 these=17 these_#=2 they=5 things=12 things_you=-1 think=5
thinks=4 this=12 this_is=3 this_week=-1 threaten=2 times=2 tiny=3 to=-3 to_a=7 to_answer=1
to_being=1 to_do=1 to_his=3 to_watch=2 today=-1 tom_brady=-1 top=3 top_#=2 transformation=1
transgender=1 trump=-6 trump's=1 trump_and=3 trumps=3 try=5 tv=-1 tweet=5 tweet_about=1 tweets=3
tweets_from=1 u=-1 u_s=-5 under=-1 union=-1 us=-3 us_^=1 via=-1 via_^=-1 video=3 viral=5 vote=-5
wage=-1 was_the=-1 watch_this=1 watchdog=1 way=3 way_to=1 ways=1 we=4 wearing=1 webster=1 week=-6
week's=-2 weird=5 weirdest=1 well=1 what=11 what's=10 what_a=-1 where=3 which=4 who=3 whos=1 why=10
why_the=-3 will=-1 will_be=-1 wins=-7 winter=-1 women=3 world's=1 world's_most=-1 world_^=2 worth=1
wrong=9 year=-3 year's=6 years=3 you=11 you'll=1 you're=1 you've=3 you_"=-1 you_^=1 you_have=1
you_need=1 your=13
`;
