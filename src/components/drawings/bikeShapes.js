import { Circle, Path } from 'react-native-svg';

import { PART_COLORS } from '../../theme';
import { Tube } from './Tube';

// Coordinates are millimeters from the rear axle, with y pointing up.

const { component, metal, oRing, stanchion, tire } = PART_COLORS;

export function Fork() {
  return (
    <>
      <Tube path="M1079,251L971,471" color={stanchion} width={36} />
      <Tube path="M1201,-1L1059,291" color={component} width={52} />
      <Tube path="M1200,1L1250,0" color={component} width={40} />
      <Tube path="M1002,363L1041,382" color={oRing} width={9} />
      <Tube path="M971,471L964,486" color={component} width={62} />
    </>
  );
}

export function Cockpit() {
  return (
    <>
      <Tube path="M338,392L276,622" color={component} width={28} />
      <Path
        d="M158,672Q205,650 290,652Q370,658 418,644Q424,628 398,626Q300,614 225,620Q165,634 158,672Z"
        fill={component}
      />
      <Tube path="M896,625L886,646L930,668" color={component} width={36} />
      <Tube path="M930,668L912,702L880,712" color={component} width={24} />
      <Circle cx={876} cy={713} r={19} fill={component} />
    </>
  );
}

export function FrontTriangle({ color }) {
  return (
    <>
      <Tube
        path="M435,-30L338,392M354,330Q620,440 912,590"
        color={color}
        width={43}
      />
      <Tube
        path="M435,-30Q540,-22 585,48L930,540M949,517L911,594"
        color={color}
        width={60}
      />
    </>
  );
}

export function RigidRearTriangle({ color }) {
  return <Tube path="M356,322L0,0L435,-30" color={color} width={28} />;
}

export function RearSuspension({ color, isCoil }) {
  return (
    <>
      <Tube path="M420,30L0,0M14,24L300,282" color={color} width={31} />
      <Tube
        path="M500,50L498,170"
        color={isCoil ? metal : stanchion}
        width={30}
      />
      <Tube path="M500,44L506,0" color={color} width={46} />
      <Tube path="M498,185L498,255" color={component} width={52} />
      {isCoil ? (
        <Tube
          path="M468,70L530,88L468,106L530,124L468,142L530,160L468,178L530,196"
          color={oRing}
          width={12}
        />
      ) : null}
      <Path
        d="M300,282L388,240L500,286Z"
        fill={component}
        stroke={component}
        strokeWidth={24}
        strokeLinejoin="round"
      />
      <Tube path="M300,282h1M388,244h1M500,286h1" color={metal} width={15} />
    </>
  );
}

export function MotorAndBattery({ color }) {
  return (
    <>
      <Tube path="M565,24L900,500" color={color} width={92} />
      <Tube path="M440,-24L520,4" color={component} width={140} />
    </>
  );
}

export function Drivetrain() {
  return (
    <>
      <Circle r={35} fill={tire} stroke={metal} strokeWidth={34} />
      <Tube
        path="M0,54L435,36M435,-96L52,-172L18,-92"
        color={metal}
        width={8}
      />
      <Tube
        path="M-8,-22L-26,-76L18,-92L52,-166"
        color={component}
        width={22}
      />
      <Circle
        cx={435}
        cy={-30}
        r={64}
        fill={tire}
        stroke={metal}
        strokeWidth={8}
      />
      <Tube path="M435,-30L592,-92" color={component} width={30} />
      <Tube path="M552,-92L634,-92" color={metal} width={18} />
    </>
  );
}
